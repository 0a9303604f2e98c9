export function createStyles({ colors, radius, shadows, sizes, spacing }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    column: { width: "100%", alignSelf: "center" },

    header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    headerRow: { marginHorizontal: -spacing.xs },
    titles: {
      minHeight: sizes.touchTarget,
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
    },
    // The touch target extends up over the title, which makes it 48 dp tall.
    accountButton: {
      flexDirection: "row",
      alignItems: "center",
      alignSelf: "flex-start",
      gap: spacing.xs,
      maxWidth: "100%",
      marginTop: -30,
      paddingTop: 30,
    },
    accountName: { flexShrink: 1 },
    titlesAfterButton: { paddingLeft: spacing.sm },
    headerButton: { padding: spacing.xs },
    headerButtonCircle: {
      width: 40,
      height: 40,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      backgroundColor: colors.gradientControl,
    },
    disabledHeaderButton: { opacity: 0.5 },

    banner: { backgroundColor: colors.warningContainer },
    bannerRow: { paddingHorizontal: spacing.lg, paddingVertical: 10 },

    footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    raisedFooter: {
      paddingTop: spacing.xs,
      borderTopWidth: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      boxShadow: shadows.panel,
    },
    transparentFooter: { borderTopWidth: 0, backgroundColor: colors.transparent },
    footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    floatingAction: { position: "absolute", borderRadius: radius.card, boxShadow: shadows.raised },
    floatingButton: { minHeight: 52, paddingHorizontal: 20, borderRadius: radius.card },

    heroScreen: { flex: 1, backgroundColor: colors.surface },
    heroScroll: { flexGrow: 1 },
    statusBarCover: { position: "absolute", top: 0, left: 0, right: 0 },
    heroContent: {
      gap: spacing.md,
      paddingTop: spacing.xl,
      paddingHorizontal: spacing.xl,
      paddingBottom: 2 * spacing.xl,
    },
    heroPanel: {
      flexGrow: 1,
      marginTop: -radius.sheet,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      overflow: "hidden",
      backgroundColor: colors.surface,
    },
    heroPanelContent: { gap: spacing.md, padding: spacing.xl },
  };
}

export function getSideInsetStyle(insets) {
  return { paddingLeft: insets.left, paddingRight: insets.right };
}
