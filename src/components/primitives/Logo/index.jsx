import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getToneColor } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";

const BUBBLE_PATH =
  "M13 5h22a10 10 0 0 1 10 10v12a10 10 0 0 1-10 10H22l-10 8v-8.05A10 10 0 0 1 3 27V15A10 10 0 0 1 13 5z";
const ARROW_PATH = "M26 12.5l10 8-10 8v-4.8c-5.5 0-9.5 1.5-13 5.3 1-7 5.2-11.2 13-11.7z";

export default function Logo({ size = 48, tone = "primary" }) {
  const theme = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={`${BUBBLE_PATH} ${ARROW_PATH}`}
          fill={getToneColor(theme, tone)}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
