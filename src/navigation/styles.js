export function createStyles({ colors, radius, spacing }) {
  return {
    root: { flex: 1, backgroundColor: colors.background },
    bar: {
      flexDirection: "row",
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    // The status bar's text is white, so the header's color continues over the rail and its border.
    railStatusBar: {
      position: "absolute",
      top: 0,
      left: 0,
      right: -1,
      backgroundColor: colors.gradientStart,
    },
    tab: { alignItems: "center", justifyContent: "center", gap: 2 },
    barTab: { flex: 1, minHeight: 54 },
    railTab: { width: 88, minHeight: 64 },
    tabLabel: { fontSize: 11 },
    badge: {
      position: "absolute",
      top: -spacing.xs,
      left: 15,
      minWidth: 18,
      height: 18,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.error,
    },
    badgeText: { fontSize: 11, color: colors.onPrimary },
  };
}
