import { StyleSheet } from "react-native";
import { radius, spacing } from "../../../utils/theme";

export const styles = StyleSheet.create({
  cardBody: { gap: spacing.sm, padding: spacing.lg },
  cardBodyAboveActions: { paddingBottom: spacing.md },
  cardActions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  imageFrame: { overflow: "hidden", borderRadius: radius.card },
  image: { minHeight: 358, gap: spacing.lg, padding: spacing.xl },
  imageCard: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 0,
    padding: spacing.xl,
  },
});
