import Animated, { useAnimatedProps } from "react-native-reanimated";
import { G, Rect } from "react-native-svg";
import ChartLabel from "./ChartLabel";
import { useGrowProgress } from "./useGrowProgress";

const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 3;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

function Bar({ bottom, height, progress, ...rectProps }) {
  const animatedProps = useAnimatedProps(() => ({
    y: bottom - height * progress.get(),
    height: height * progress.get(),
  }));
  return <AnimatedRect animatedProps={animatedProps} {...rectProps} />;
}

function formatShortCount(count) {
  return count < 1000 ? String(count) : `${Number((count / 1000).toPrecision(2))}k`;
}

/** One labeled bar for each of `counts`. The last, which is the current month, stands out. */
export default function CountBars({ plot, counts, color }) {
  const progress = useGrowProgress();
  const { top, bottom, columnWidth, getX } = plot;
  const barWidth = Math.min(columnWidth * 0.66, MAX_BAR_WIDTH);
  const maxCount = Math.max(...counts);

  return counts.map((count, index) => {
    const isCurrent = index === counts.length - 1;
    const height = count === 0 ? 0 : Math.max(((bottom - top) * count) / maxCount, MIN_BAR_HEIGHT);
    return (
      <G key={index}>
        <Bar
          x={getX(index) - barWidth / 2}
          width={barWidth}
          rx={barWidth > 24 ? 8 : 5}
          fill={color}
          fillOpacity={isCurrent ? 1 : 0.62}
          bottom={bottom}
          height={height}
          progress={progress}
        />
        <ChartLabel x={getX(index)} y={bottom - height - 6} isStrong={isCurrent}>
          {formatShortCount(count)}
        </ChartLabel>
      </G>
    );
  });
}
