import { Text as SvgText } from "react-native-svg";
import { fontFamilies } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";

export default function ChartLabel({ isStrong = false, ...textProps }) {
  const { colors } = useAppTheme();
  return (
    <SvgText
      textAnchor="middle"
      fontSize={11}
      fontFamily={isStrong ? fontFamilies.bold : fontFamilies.medium}
      fill={isStrong ? colors.text : colors.textSecondary}
      {...textProps}
    />
  );
}
