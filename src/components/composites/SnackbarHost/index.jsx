import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { Portal, Snackbar } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";
import { hideSnackbar } from "../../../store/overlaySlice";
import { radius, sizes } from "../../../utils/theme";
import { useAnnouncement } from "../../../utils/useAnnouncement";

const VISIBLE_DURATION_MS = 3500;
// Clears the tab bar; Snackbar adds the bottom inset itself.
const MIN_BOTTOM_OFFSET = 68;

export default function SnackbarHost() {
  const dispatch = useDispatch();
  const snackbar = useSelector((state) => state.overlay.snackbar);
  const clearance = useSelector((state) => state.overlay.snackbarClearance);
  useAnnouncement(snackbar?.message);

  if (!snackbar) return null;
  return (
    // A new portal mounts above every open sheet, and restarts the timer.
    <Portal key={snackbar.id}>
      <KeyboardStickyView style={styles.layer}>
        <Snackbar
          visible
          duration={VISIBLE_DURATION_MS}
          onDismiss={() => dispatch(hideSnackbar())}
          pointerEvents="none"
          accessibilityLiveRegion="none"
          wrapperStyle={[styles.wrapper, { bottom: Math.max(clearance, MIN_BOTTOM_OFFSET) }]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      </KeyboardStickyView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  wrapper: { maxWidth: sizes.dialogWidth, alignSelf: "center" },
  snackbar: { borderRadius: radius.control },
});
