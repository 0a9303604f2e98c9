import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { durations, getToneColor } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";

const BAR_HEIGHT = 8;

/** `progress` runs from 0 to 1. Decorative unless it has a `label`. */
export default function ProgressBar({ progress, tone = "primary", label, style }) {
  const theme = useAppTheme();
  const percent = Math.min(Math.max(progress || 0, 0), 1) * 100;
  const animatedPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: durations.long }));
  }, [animatedPercent, percent]);

  const barStyle = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  const fillStyle = {
    minWidth: percent > 0 ? BAR_HEIGHT : 0,
    backgroundColor: getToneColor(theme, tone),
  };
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[barStyle, { backgroundColor: theme.colors.primaryContainer }, style]}
    >
      <Animated.View style={[barStyle, fillStyle, widthStyle]} />
    </View>
  );
}
