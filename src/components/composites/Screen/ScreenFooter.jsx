import { useEffect } from "react";
import { ScrollView } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useDispatch } from "react-redux";
import { setFooterHeight } from "../../../store/overlaySlice";
import { useIsRouteFocused } from "../../../utils/useIsRouteFocused";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles, getSideInsetStyle } from "./styles";
import { useScreenInsets } from "./useScreenInsets";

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
  const dispatch = useDispatch();
  const isFocused = useIsRouteFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    dispatch(setFooterHeight(height));
    return () => {
      dispatch(setFooterHeight(0));
    };
  }, [dispatch, height, isFocused]);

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
