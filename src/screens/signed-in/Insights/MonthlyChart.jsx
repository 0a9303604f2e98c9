import { Line } from "react-native-svg";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useAppTheme } from "../../../utils/useAppTheme";
import { useLayout } from "../../../utils/useLayout";
import ChartCanvas from "./ChartCanvas";
import ChartLabel from "./ChartLabel";

const MIN_HEIGHT = 156;
const PLOT_TOP = 22;
const AXIS_HEIGHT = 22;
const MIN_WIDTH_FOR_MONTH_LABEL = 26;

/**
 * The month axis and text form of a chart. `describeMonth(month)` gives a month's value in words,
 * and `children({ top, bottom, columnWidth, getX })` draws the values.
 */
export default function MonthlyChart({ title, months, describeMonth, children }) {
  const { colors } = useAppTheme();
  const { isLargeText } = useLayout();
  const lines = months.map((month) => `${month.name}: ${describeMonth(month)}`);

  // SVG text ignores the system text size, and a dozen larger labels would not fit.
  if (isLargeText) {
    return (
      <Stack gap="xs">
        {lines.map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
      </Stack>
    );
  }

  function renderChart({ width, height }) {
    const bottom = height - AXIS_HEIGHT;
    const columnWidth = width / months.length;
    const getX = (index) => (index + 0.5) * columnWidth;
    return (
      <>
        <Line x1={0} x2={width} y1={bottom} y2={bottom} stroke={colors.border} />
        {months.map(({ key, label }, index) => (
          <ChartLabel
            key={key}
            x={getX(index)}
            y={height - 4}
            isStrong={index === months.length - 1}
          >
            {columnWidth < MIN_WIDTH_FOR_MONTH_LABEL ? label[0] : label}
          </ChartLabel>
        ))}
        {children({ top: PLOT_TOP, bottom, columnWidth, getX })}
      </>
    );
  }

  return (
    <ChartCanvas label={`${title}. ${lines.join(". ")}.`} minHeight={MIN_HEIGHT}>
      {renderChart}
    </ChartCanvas>
  );
}
