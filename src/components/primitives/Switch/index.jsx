import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { durations } from "../../../utils/theme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Touchable from "../Touchable";

const THUMB_TRAVEL = 20;

/** Without `onValueChange` it only draws the state, for a row that is itself the switch. */
export default function Switch({ value, onValueChange, label, disabled = false }) {
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) },
    ],
  }));

  const track = (
    <View aria-hidden style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  if (!onValueChange) return track;
  return (
    <Touchable
      feedback="opacity"
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      {track}
    </Touchable>
  );
}

function createStyles({ colors, radius, sizes, spacing }) {
  return {
    target: {
      minHeight: sizes.touchTarget,
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
    },
    track: {
      width: 48,
      padding: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.inputBorder,
    },
    trackOn: { backgroundColor: colors.primary },
    disabled: { opacity: 0.45 },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radius.pill,
      backgroundColor: colors.switchThumb,
    },
  };
}
