import { StyleSheet } from "react-native";
import { spacing } from "../../../utils/theme";

export const styles = StyleSheet.create({
  rowNotice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
