import { useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import { durations } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";

const BAR_HEIGHT = 8;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** One bar of the referrer chart. `fraction` runs from 0 to 1. Its row announces the value. */
export default function ReferrerBar({ fraction, isHighlighted }) {
  const { colors } = useAppTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const barWidth = useSharedValue(BAR_HEIGHT);
  const animatedProps = useAnimatedProps(() => ({ width: barWidth.get() }));

  useEffect(() => {
    const targetWidth = Math.max(trackWidth * fraction, BAR_HEIGHT);
    barWidth.set(withTiming(targetWidth, { duration: durations.long }));
  }, [barWidth, trackWidth, fraction]);

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...BAR_SHAPE} width="100%" fill={colors.primaryContainer} />
        <AnimatedRect
          {...BAR_SHAPE}
          animatedProps={animatedProps}
          fill={isHighlighted ? colors.primary : colors.primaryMuted}
        />
      </Svg>
    </View>
  );
}
