import { Appearance } from "react-native";

export const colorScheme = {
  /** `appearance` is "light", "dark", or "system", which removes the override. */
  setOverride: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
};
