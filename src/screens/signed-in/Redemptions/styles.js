export function createStyles({ colors, radius }) {
  return {
    viewfinder: {
      alignItems: "center",
      alignSelf: "center",
      justifyContent: "center",
      width: "100%",
      maxWidth: 420,
      aspectRatio: 1,
      overflow: "hidden",
      borderRadius: radius.card,
      backgroundColor: colors.backdrop,
    },
    target: {
      width: "64%",
      aspectRatio: 1,
      borderWidth: 3,
      borderColor: colors.onGradient,
      borderRadius: radius.sheet,
      pointerEvents: "none",
    },
  };
}
