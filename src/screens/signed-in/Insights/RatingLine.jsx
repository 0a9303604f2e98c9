import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Circle, Defs, G, LinearGradient, Polygon, Polyline, Stop } from "react-native-svg";
import { useAppTheme } from "../../../utils/useAppTheme";
import ChartLabel from "./ChartLabel";
import { useGrowProgress } from "./useGrowProgress";

const MAX_STARS = 5;

const AnimatedGroup = Animated.createAnimatedComponent(G);

/** The line passes above such a point, so its label goes below. */
function isLocalMinimum(points, index) {
  const neighbors = [points[index - 1], points[index + 1]].filter(Boolean);
  return neighbors.length > 0 && neighbors.every(({ y }) => y < points[index].y);
}

/** A line through `averages`, which has null for a month without reviews. */
export default function RatingLine({ plot, averages }) {
  const { colors } = useAppTheme();
  const progress = useGrowProgress();
  const animatedProps = useAnimatedProps(() => ({ opacity: progress.get() }));
  const { top, bottom, getX } = plot;

  const ratedMonths = averages
    .map((average, index) => ({ average, index }))
    .filter(({ average }) => average !== null);
  // The scale spans at least two stars, so that a tenth of a star does not look like a collapse.
  const minStars = Math.min(3, ...ratedMonths.map(({ average }) => Math.floor(average) - 1));
  const points = ratedMonths.map(({ average, index }) => ({
    x: getX(index),
    y: bottom - ((bottom - top) * (average - minStars)) / (MAX_STARS - minStars),
    label: average.toFixed(1),
    isCurrent: index === averages.length - 1,
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(" ");
  const areaPoints = `${points[0].x},${bottom} ${linePoints} ${points.at(-1).x},${bottom}`;

  return (
    <AnimatedGroup animatedProps={animatedProps}>
      <Defs>
        <LinearGradient id="ratingArea" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.star} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colors.star} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Polygon points={areaPoints} fill="url(#ratingArea)" />
      <Polyline
        points={linePoints}
        fill="none"
        stroke={colors.star}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ x, y, label, isCurrent }, index) => (
        <G key={x}>
          <Circle
            cx={x}
            cy={y}
            r={isCurrent ? 4.5 : 3.5}
            fill={isCurrent ? colors.star : colors.surface}
            stroke={colors.star}
            strokeWidth={2}
          />
          <ChartLabel
            x={x}
            y={isLocalMinimum(points, index) ? y + 19 : y - 11}
            isStrong={isCurrent}
          >
            {label}
          </ChartLabel>
        </G>
      ))}
    </AnimatedGroup>
  );
}
