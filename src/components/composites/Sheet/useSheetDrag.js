import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { durations } from "../../../utils/theme";

const ENTRY_OFFSET = 160;
const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 900;
const TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

/** Slides a bottom sheet in, and calls `onClose` when it is dragged far or fast enough. */
export function useSheetDrag({ isEnabled, onClose }) {
  const offset = useSharedValue(isEnabled ? ENTRY_OFFSET : 0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
      // A close guard can keep the sheet open, so it always returns to its position.
      offset.set(withTiming(0, TIMING));
    });

  return { dragGesture, dragStyle };
}
