export function createStyles({ colors, radius, sizes, spacing }) {
  return {
    panel: {
      flexShrink: 1,
      overflow: "hidden",
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    dialog: {
      width: sizes.dialogWidth,
      marginBottom: spacing.xl,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.sm,
      borderRadius: radius.sheet,
    },
    handle: {
      alignSelf: "center",
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    titleRow: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
    titles: { paddingVertical: spacing.md },
    scroll: { flexGrow: 0 },
    content: { paddingBottom: spacing.lg },
    padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  };
}
