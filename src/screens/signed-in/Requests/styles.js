export function createStyles({ colors, radius, spacing }) {
  return {
    bubble: {
      paddingHorizontal: spacing.md + 2,
      paddingVertical: spacing.md,
      borderRadius: radius.card,
      borderBottomLeftRadius: spacing.xs,
      backgroundColor: colors.primaryContainer,
    },
    ownPhoneLink: { alignSelf: "center", marginVertical: -spacing.sm },
    emailButton: {
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.primary,
    },
    emailButtonLabel: { color: colors.onPrimary },
    qrContent: { paddingVertical: spacing.md },
    qrPlaceholder: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
  };
}
