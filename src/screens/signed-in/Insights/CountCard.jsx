import { formatCount } from "sentby-functions/contracts/formatting.js";
import { useAppTheme } from "../../../utils/useAppTheme";
import CountBars from "./CountBars";
import InsightCard from "./InsightCard";
import MonthlyChart from "./MonthlyChart";

/** The bar chart of `countName`, a field of the series and of each of its months. */
export default function CountCard({ series, countName, noun, title, icon, tone }) {
  const { tones } = useAppTheme();
  const { months } = series;
  const counts = months.map((month) => month[countName]);
  const currentCount = counts.at(-1);

  return (
    <InsightCard
      title={title}
      icon={icon}
      tone={tone}
      figure={series[countName].toLocaleString("en-US")}
      caption={`since ${months[0].name}`}
      badgeLabel={currentCount > 0 && `+${currentCount.toLocaleString("en-US")} this month`}
      emptyMessage={series[countName] === 0 && `No ${noun}s since ${months[0].name}.`}
    >
      <MonthlyChart
        title={`${title} by month`}
        months={months}
        describeMonth={(month) => formatCount(month[countName], noun)}
      >
        {(plot) => <CountBars plot={plot} counts={counts} color={tones[tone].color} />}
      </MonthlyChart>
    </InsightCard>
  );
}
