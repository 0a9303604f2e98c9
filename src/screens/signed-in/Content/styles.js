export function createStyles({ colors, radius, spacing }) {
  return {
    cardActions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    photo: {
      width: "100%",
      aspectRatio: 16 / 9,
      borderRadius: radius.control,
      backgroundColor: colors.border,
    },
    dateField: { flexGrow: 1, flexBasis: 240 },
    typeOption: {
      flexGrow: 1,
      minWidth: "21%",
      alignItems: "center",
      gap: spacing.xs,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.xs,
    },
  };
}
