import { ScrollView } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles, getSideInsetStyle } from "./styles";
import { useScreenInsets } from "./useScreenInsets";
import { useSnackbarClearance } from "./useSnackbarClearance";

// At large text sizes a footer scrolls, so that it cannot push the content off the screen.
const MAX_HEIGHT_RATIO = 0.45;

export default function ScreenFooter({
  raised,
  transparent,
  maxWidth,
  height,
  onHeightChange,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useScreenInsets();
  const windowHeight = useLayout().height;
  useSnackbarClearance(height);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom + insets.tabBarHeight }}
      style={[
        styles.footer,
        raised && styles.raisedFooter,
        transparent && styles.transparentFooter,
        getSideInsetStyle(insets),
        { paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={{ flexGrow: 0, maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
        contentContainerStyle={[styles.column, styles.footerContent, { maxWidth }]}
      >
        {children}
      </ScrollView>
    </KeyboardStickyView>
  );
}
