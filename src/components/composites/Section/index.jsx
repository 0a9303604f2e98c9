import { StyleSheet } from "react-native";
import { spacing } from "../../../utils/theme";
import { useLayout } from "../../../utils/useLayout";
import Link from "../../primitives/Link";
import Row from "../../primitives/Row";
import Stack from "../../primitives/Stack";
import Text from "../../primitives/Text";

export default function Section({ title, detail, description, action, style, children }) {
  const { isLargeText } = useLayout();
  return (
    <Stack style={style}>
      <Stack gap="none" style={styles.heading}>
        <Row wrap={isLargeText} justify="space-between">
          <Text
            variant="section"
            role="heading"
            style={isLargeText ? styles.largeTitle : styles.title}
          >
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          ) : null}
          {action ? <Link style={!isLargeText && styles.action} {...action} /> : null}
        </Row>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: -2 },
  title: { flex: 1 },
  largeTitle: { maxWidth: "100%" },
  action: { maxWidth: "50%", justifyContent: "flex-end" },
});
