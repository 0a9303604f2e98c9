export function createStyles({ colors, sizes, spacing }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: sizes.touchTarget,
    },
    padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    selected: { backgroundColor: colors.primaryContainer },
    texts: { flex: 1, minWidth: 0, gap: 1 },
    trailing: { maxWidth: "45%", alignItems: "flex-end" },
    withAction: { flexDirection: "row", alignItems: "center" },
    actionPadding: { paddingRight: spacing.md },
    beforeAction: { flex: 1, paddingRight: spacing.sm },
  };
}
