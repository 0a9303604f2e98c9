import { ScrollView, View } from "react-native";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Button from "../../primitives/Button";
import ButtonRow from "../../primitives/ButtonRow";
import Text from "../../primitives/Text";
import Overlay from "../Overlay";

export default function ConfirmDialog({
  title,
  message,
  confirmLabel = "Confirm",
  cancelLabel = "Cancel",
  destructive = false,
  onResolve,
}) {
  const styles = useThemedStyles(createStyles);
  useAnnouncement(title);
  return (
    <Overlay centered onDismiss={() => onResolve(null)}>
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <Text variant="section" role="heading">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
          <ButtonRow equal style={styles.buttons}>
            <Button variant="tonal" label={cancelLabel} onPress={() => onResolve(false)} />
            <Button
              variant={destructive ? "destructive" : "primary"}
              label={confirmLabel}
              onPress={() => onResolve(true)}
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    dialog: {
      flexShrink: 1,
      width: "88%",
      maxWidth: 400,
      marginBottom: spacing.xl,
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    scroll: { flexGrow: 0 },
    content: { gap: spacing.sm, padding: spacing.xl },
    buttons: { marginTop: spacing.md },
  };
}
