import { useWindowDimensions } from "react-native";
import { breakpoints } from "./theme";

const NARROW_WIDTH = 375;
const SHORT_HEIGHT = 660;
const LARGE_FONT_SCALE = 1.4;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isNarrow: width < NARROW_WIDTH,
    isShort: height < SHORT_HEIGHT,
    isTablet: width >= breakpoints.tablet,
    isSplit: width >= breakpoints.split,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
