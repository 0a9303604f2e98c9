import { Platform } from "react-native";

/**
 * Returns the Touchable props of a tab. React Native maps the role "tab" to no iOS trait, so there
 * the accessibility value tells VoiceOver the role and the position.
 */
export function getTabProps({ index, tabCount, isSelected }) {
  return {
    role: "tab",
    "aria-selected": isSelected,
    "aria-valuetext": Platform.OS === "ios" ? `tab, ${index + 1} of ${tabCount}` : undefined,
  };
}
