import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { BackHandler, Keyboard, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { durations, spacing } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";
import { useIsRouteFocused } from "../../../utils/useIsRouteFocused";
import { useOverlayRegistration } from "./overlayStack";

const ENTERING = FadeIn.duration(durations.short);
const EXITING = FadeOut.duration(durations.short);

/** The layer under a sheet or dialog. Not a native Modal, which view-shot cannot capture. */
export default function Overlay({ centered = false, onDismiss, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isActive = useIsRouteFocused();
  const isCovered = useOverlayRegistration(isActive);
  const dismiss = useEffectEvent(onDismiss);

  // Runs before the portal mounts its content, so an autofocused field still opens the keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);

  const insetStyle = {
    paddingTop: insets.top + spacing.lg,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Portal>
      <Animated.View
        entering={ENTERING}
        exiting={EXITING}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop },
          !isActive && styles.hidden,
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={centered ? 0 : -insets.bottom}
          style={[styles.frame, insetStyle, centered && styles.centered]}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centered: { alignItems: "center", justifyContent: "center" },
  hidden: { display: "none" },
});
