/** An outline, as on a selected Card: a tinted fill would hide the row's tinted avatar and badge. */
export function getSelectedRowStyle({ colors, radius }) {
  return {
    borderRadius: radius.card - 1,
    backgroundColor: colors.background,
    boxShadow: `inset 0 0 0 2px ${colors.primary}`,
  };
}

export function createStyles({ colors, radius, sizes, spacing }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: sizes.touchTarget,
    },
    padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    selected: getSelectedRowStyle({ colors, radius }),
    disabled: { opacity: 0.6 },
    texts: { flex: 1, minWidth: 0, gap: 1 },
    trailing: { maxWidth: "45%", alignItems: "flex-end" },
    withAction: { flexDirection: "row", alignItems: "center" },
    actionPadding: { paddingRight: spacing.md },
    beforeAction: { flex: 1, paddingRight: spacing.sm },
  };
}
