import { useEffect } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { durations } from "../../../utils/theme";

/** Returns a shared value that runs from 0 to 1 on mount, or jumps there under reduced motion. */
export function useGrowProgress() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durations.long,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.System,
      }),
    );
  }, [progress]);
  return progress;
}
