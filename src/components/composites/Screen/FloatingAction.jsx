import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../../utils/theme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Button from "../../primitives/Button";
import { createStyles } from "./styles";
import { useScreenInsets } from "./useScreenInsets";
import { useSnackbarClearance } from "./useSnackbarClearance";

export const FLOATING_ACTION_CLEARANCE = 72;

export default function FloatingAction({ bottomInset, ...buttonProps }) {
  const styles = useThemedStyles(createStyles);
  const { right, tabBarHeight } = useScreenInsets();
  const safeAreaInsets = useSafeAreaInsets();
  // The tab bar's height includes the bottom inset.
  useSnackbarClearance(
    Math.max(tabBarHeight - safeAreaInsets.bottom, 0) + FLOATING_ACTION_CLEARANCE,
  );

  const position = { right: right + spacing.lg, bottom: bottomInset + spacing.lg };
  return (
    <View style={[styles.floatingAction, position]}>
      <Button style={styles.floatingButton} {...buttonProps} />
    </View>
  );
}
