import { StyleSheet } from "react-native";
import { spacing } from "../../../utils/theme";

export const styles = StyleSheet.create({
  // A constant height keeps the search field still while the number of results changes.
  timeZoneSearch: { minHeight: 600 },
  dayEditor: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  timeField: { flexGrow: 1, flexBasis: 120 },
  largeTimeField: { flexGrow: 1, flexBasis: 200 },
});
