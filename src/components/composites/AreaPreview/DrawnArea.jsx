import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { getOffsetKm } from "../../../utils/distances";
import { useAppTheme } from "../../../utils/useAppTheme";

// Drawing units. The viewBox is a square around the center; the grid extends past its sides.
const VIEW_BOX = "-100 -100 200 200";
const OUTER_RADIUS = 82;
const GRID_STEP = 25;
const GRID_EXTENT = 800;
const MIN_EXTENT_KM = 1;

const GRID_PATH = Array.from({ length: (2 * GRID_EXTENT) / GRID_STEP }, (_, index) => {
  const offset = index * GRID_STEP - GRID_EXTENT;
  return `M${offset} ${-GRID_EXTENT}V${GRID_EXTENT}M${-GRID_EXTENT} ${offset}H${GRID_EXTENT}`;
}).join("");

/** Draws the radius and the markers to scale, with north up. */
export default function DrawnArea({ center, radiusKm = 0, markers = [], style }) {
  const { colors } = useAppTheme();
  const points = markers.map((marker) => ({ id: marker.id, ...getOffsetKm(center, marker) }));
  const extentKm = Math.max(MIN_EXTENT_KM, radiusKm, ...points.map(({ distance }) => distance));
  const unitsPerKm = OUTER_RADIUS / extentKm;
  const dotProps = { stroke: colors.surface, strokeWidth: 3 };

  return (
    <View style={[{ backgroundColor: colors.primaryContainer }, style]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={GRID_PATH} stroke={colors.primary} strokeOpacity={0.1} />
        <Circle
          r={radiusKm * unitsPerKm || OUTER_RADIUS}
          fill={colors.primary}
          fillOpacity={0.14}
          stroke={colors.primary}
          strokeWidth={2}
          strokeDasharray={radiusKm ? undefined : "4 6"}
        />
        <Circle r={18} fill={colors.primary} fillOpacity={0.2} />
        <Circle r={8} fill={colors.primary} {...dotProps} />
        {points.map(({ id, east, north }) => (
          <Circle
            key={id}
            cx={east * unitsPerKm}
            cy={-north * unitsPerKm}
            r={7}
            fill={colors.success}
            {...dotProps}
          />
        ))}
      </Svg>
    </View>
  );
}
