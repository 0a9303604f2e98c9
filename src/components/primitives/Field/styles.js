import { fontFamilies } from "../../../utils/theme";

/** The bordered box that text, select and date fields share. */
export function createBoxStyles({ colors, radius, spacing }) {
  return {
    box: {
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      minHeight: 52,
      paddingLeft: spacing.md + 2,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    disabled: { borderColor: colors.border, backgroundColor: colors.background },
    input: {
      flex: 1,
      alignSelf: "stretch",
      minWidth: 0,
      paddingLeft: 0,
      paddingRight: spacing.md,
      paddingVertical: spacing.md,
      color: colors.text,
      fontFamily: fontFamilies.regular,
      fontSize: 15,
      // The box shows focus, so the input draws no second ring.
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    multiline: { minHeight: 112, maxHeight: 200, lineHeight: 21, textAlignVertical: "top" },
  };
}
