export function createStyles({ colors, radius, spacing }) {
  return {
    list: { flex: 1 },
    header: { marginBottom: spacing.md },
    footer: { marginTop: spacing.md },
    spacedRow: { marginTop: spacing.md },
    // A virtualized list has no parent to draw as the card, so each row draws its slice of it.
    groupedRow: {
      overflow: "hidden",
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstGroupedRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastGroupedRow: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  };
}
