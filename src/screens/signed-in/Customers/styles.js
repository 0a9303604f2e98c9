import { StyleSheet } from "react-native";
import { spacing } from "../../../utils/theme";

export const styles = StyleSheet.create({
  menuButton: { alignSelf: "flex-start", marginTop: -spacing.sm, marginHorizontal: -spacing.sm },
  contactRow: { paddingVertical: spacing.sm },
});
