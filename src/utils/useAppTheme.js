import { useTheme } from "react-native-paper";

/** Returns the Paper theme with the tokens of `theme.js`: colors, tones, spacing, radius, sizes. */
export function useAppTheme() {
  return useTheme();
}
