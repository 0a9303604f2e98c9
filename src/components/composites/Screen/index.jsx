import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../../utils/theme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Gradient from "../../primitives/Gradient";
import { useIsOverlayOpen } from "../Overlay/overlayStack";
import ScrollBody from "../ScrollBody";
import FloatingAction, { FLOATING_ACTION_CLEARANCE } from "./FloatingAction";
import HeroLayout from "./HeroLayout";
import OfflineBanner from "./OfflineBanner";
import { SavedAtContext, useSavedAtRegistry } from "./savedAt";
import { ScreenContext } from "./ScreenContext";
import ScreenFooter from "./ScreenFooter";
import ScreenHeader from "./ScreenHeader";
import { createStyles, getSideInsetStyle } from "./styles";
import { useScreenInsets } from "./useScreenInsets";

const MAX_WIDTHS = { content: sizes.contentWidth, form: sizes.formWidth, full: undefined };
// Space under a focused field: for its message, or without a footer also for its submit button.
const FIELD_MESSAGE_CLEARANCE = 44;
const INLINE_BUTTON_CLEARANCE = 120;

export default function Screen({
  variant = "standard",
  title,
  backIcon,
  onBack,
  headerActions,
  headerContent,
  width = "content",
  scroll = true,
  gap,
  footer,
  raisedFooter = false,
  floatingAction,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useScreenInsets();
  const isOverlayOpen = useIsOverlayOpen();
  const { oldestSavedAt, registerSavedAt } = useSavedAtRegistry();
  const [footerHeight, setFooterHeight] = useState(0);

  const isHero = variant === "hero";
  const isGradient = variant === "gradient";
  const maxWidth = isHero ? sizes.dialogWidth : MAX_WIDTHS[width];
  const bottomInset = footer ? 0 : insets.bottom;
  const bottomClearance = bottomInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0);
  const keyboardClearance = footer
    ? footerHeight + FIELD_MESSAGE_CLEARANCE
    : INLINE_BUTTON_CLEARANCE;
  const screenLayout = useMemo(
    () => ({ maxWidth, bottomClearance, keyboardClearance }),
    [maxWidth, bottomClearance, keyboardClearance],
  );

  const banner = <OfflineBanner savedAt={oldestSavedAt} maxWidth={maxWidth} />;
  const header = (
    <ScreenHeader
      title={title}
      backIcon={backIcon}
      onBack={onBack}
      actions={headerActions}
      maxWidth={isHero ? undefined : maxWidth}
    >
      {isHero ? null : headerContent}
    </ScreenHeader>
  );

  return (
    <ScreenContext value={screenLayout}>
      <SavedAtContext value={registerSavedAt}>
        {/* Without `collapsable`, a change of aria-hidden reattaches every native child view. */}
        <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.screen}>
          <StatusBar style="light" />
          {isGradient ? <Gradient style={StyleSheet.absoluteFill} /> : null}
          {isHero ? (
            <HeroLayout header={header} hero={headerContent} banner={banner} maxWidth={maxWidth}>
              {children}
            </HeroLayout>
          ) : (
            <>
              {isGradient ? header : <Gradient>{header}</Gradient>}
              {banner}
              <View style={[styles.fill, getSideInsetStyle(insets)]}>
                {scroll ? <ScrollBody gap={gap}>{children}</ScrollBody> : children}
                {floatingAction ? (
                  <FloatingAction bottomInset={bottomInset} {...floatingAction} />
                ) : null}
              </View>
            </>
          )}
          {footer ? (
            <ScreenFooter
              raised={raisedFooter}
              transparent={isGradient}
              maxWidth={maxWidth}
              height={footerHeight}
              onHeightChange={setFooterHeight}
            >
              {footer}
            </ScreenFooter>
          ) : null}
        </View>
      </SavedAtContext>
    </ScreenContext>
  );
}
