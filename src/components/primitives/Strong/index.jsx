import { Text } from "react-native";
import { fontFamilies, getToneColor } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";

/** Emphasis inside a `Text`, whose size and color it inherits. */
export default function Strong({ tone, ...textProps }) {
  const theme = useAppTheme();
  return (
    <Text
      style={[{ fontFamily: fontFamilies.semibold }, tone && { color: getToneColor(theme, tone) }]}
      {...textProps}
    />
  );
}
