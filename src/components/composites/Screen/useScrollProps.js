import { useContext } from "react";
import { spacing } from "../../../utils/theme";
import { ScreenContext } from "./ScreenContext";

/** Props for a KeyboardAwareScrollView: width cap, padding and keyboard clearance of the screen. */
export function useScrollProps() {
  const { maxWidth, bottomClearance, keyboardClearance } = useContext(ScreenContext);
  return {
    bottomOffset: keyboardClearance,
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: {
      flexGrow: 1,
      width: "100%",
      maxWidth,
      alignSelf: "center",
      padding: spacing.lg,
      paddingBottom: spacing.lg + bottomClearance,
    },
  };
}
