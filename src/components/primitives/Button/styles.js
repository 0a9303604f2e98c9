export function getButtonColors({ colors }, variant, isDisabled) {
  const { primary, onPrimary, error, transparent } = colors;
  const buttonColors = {
    primary: { background: primary, foreground: onPrimary },
    tonal: { background: colors.primaryContainer, foreground: primary },
    text: { background: transparent, foreground: primary },
    plain: { background: transparent, foreground: colors.textSecondary },
    danger: { background: colors.errorContainer, foreground: error },
    destructive: { background: error, foreground: onPrimary },
    onGradient: { background: colors.qrBackground, foreground: colors.gradientStart },
  }[variant];
  if (!isDisabled) return buttonColors;
  return {
    background: buttonColors.background === transparent ? transparent : colors.border,
    foreground: colors.textSecondary,
  };
}

export function createStyles({ radius, sizes, spacing }) {
  return {
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
    },
    iconOnly: { paddingHorizontal: 0 },
    label: { flexShrink: 1, textAlign: "center" },
  };
}
