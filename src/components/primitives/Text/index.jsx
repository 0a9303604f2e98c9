import { Text as PaperText } from "react-native-paper";
import { fontFamilies, getToneColor } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";

// Large type scales less, as it does on both platforms, so that one word still fits a line.
const MAX_FONT_SCALES = { display: 1.3, headline: 1.4, title: 1.5 };

export default function Text({
  variant = "body",
  tone = "default",
  weight,
  align,
  style,
  ...textProps
}) {
  const theme = useAppTheme();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        { color: getToneColor(theme, tone) },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
