import { StyleSheet } from "react-native";
import { Button, Dialog, Portal, useTheme } from "react-native-paper";

/** The frame around a date or time input that has no buttons of its own. */
export default function PickerDialog({ mode, isConfirmDisabled, onConfirm, onDismiss, children }) {
  const { colors } = useTheme();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <Dialog.Title>{`Choose a ${mode}`}</Dialog.Title>
        {children}
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={onDismiss}>
            Cancel
          </Button>
          <Button contentStyle={styles.button} disabled={isConfirmDisabled} onPress={onConfirm}>
            {`Confirm ${mode}`}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar is 320 points wide, so the dialog has no side margins on a small phone.
  dialog: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 344,
    marginHorizontal: 0,
    borderRadius: 16,
  },
  button: { minHeight: 48 },
});
