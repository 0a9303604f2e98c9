import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import Icon from "../Icon";
import Row from "../Row";
import Text from "../Text";

/** The label above a control, and its error, hint and counter below it. */
export default function Field({ label, optional = false, error, hint, counter, style, children }) {
  useAnnouncement(error);
  const message = error || hint;
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Row gap="xs" align="baseline" wrap>
          <Text variant="strong">{label}</Text>
          {optional ? (
            <Text variant="caption" tone="secondary">
              (optional)
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {message || counter ? (
        <Row gap="xs" align="flex-start" justify="flex-end">
          {error ? <Icon name="alert-circle-outline" tone="error" size={17} /> : null}
          {message ? (
            <Text
              variant="caption"
              tone={error ? "error" : "secondary"}
              role={error ? "alert" : undefined}
              style={styles.message}
            >
              {message}
            </Text>
          ) : null}
          {counter}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, message: { flex: 1 } });
