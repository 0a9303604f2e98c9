export function createStyles({ colors, radius }) {
  return {
    stepNumber: {
      width: 26,
      height: 26,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
    stepText: { flex: 1, paddingTop: 2 },
    screenshot: {
      height: 112,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
    },
  };
}
