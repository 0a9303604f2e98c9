import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { useAppTheme } from "../../../utils/useAppTheme";

const STAR_INDEXES = [0, 1, 2, 3, 4];
const STAR_UNITS = 24;
const STAR_PATH = "M12 2l2.7 7.2 7.7.4-6 4.8 2 7.4-6.4-4.2-6.4 4.2 2-7.4-6-4.8 7.7-.4z";
const HALF_STAR_PATH = "M12 2v15.6l-6.4 4.2 2-7.4-6-4.8 7.7-.4z";

export default function Stars({ value, size = 16 }) {
  const { colors } = useAppTheme();
  const roundedValue = Math.round((value ?? 0) * 2) / 2;
  const label = value ? `${Number(value.toFixed(1))} out of 5 stars` : "No rating yet";
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={size * STAR_INDEXES.length}
        height={size}
        viewBox={`0 0 ${STAR_UNITS * STAR_INDEXES.length} ${STAR_UNITS}`}
      >
        {STAR_INDEXES.map((index) => (
          <G key={index} transform={`translate(${index * STAR_UNITS} 0)`}>
            <Path
              d={STAR_PATH}
              fill={roundedValue >= index + 1 ? colors.star : "none"}
              stroke={roundedValue > index ? colors.star : colors.inputBorder}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            {roundedValue === index + 0.5 ? <Path d={HALF_STAR_PATH} fill={colors.star} /> : null}
          </G>
        ))}
      </Svg>
    </View>
  );
}
