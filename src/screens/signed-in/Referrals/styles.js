import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../../utils/theme";

export const styles = StyleSheet.create({
  chartHeading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  chartRows: { paddingVertical: spacing.sm },
  chartFooter: { padding: spacing.lg, paddingTop: 0 },
  referrerRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rankedRow: { paddingVertical: spacing.md },
  // Keeps a row with the badge as tall as one without.
  thanksBadge: { marginVertical: -2 },
  shrinking: { flexShrink: 1 },
  matchLink: { justifyContent: "center", marginVertical: 0 },
});
