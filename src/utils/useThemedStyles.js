import { StyleSheet } from "react-native";
import { useAppTheme } from "./useAppTheme";

const stylesByTheme = new WeakMap();

function getStyles(theme, createStyles) {
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, new WeakMap());
  const stylesByFactory = stylesByTheme.get(theme);
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return stylesByFactory.get(createStyles);
}

/** `createStyles(theme)` must be a module-level function; it runs once per theme. */
export function useThemedStyles(createStyles) {
  return getStyles(useAppTheme(), createStyles);
}
