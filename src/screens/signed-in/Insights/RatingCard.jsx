import { formatCount } from "sentby-functions/contracts/formatting.js";
import InsightCard from "./InsightCard";
import MonthlyChart from "./MonthlyChart";
import RatingLine from "./RatingLine";

function describeMonth({ average }) {
  return average === null ? "no reviews" : `${average.toFixed(1)} stars`;
}

export default function RatingCard({ series }) {
  const { average, reviewCount, months } = series;
  return (
    <InsightCard
      title="Average rating"
      icon="star-outline"
      tone="warning"
      figure={average?.toFixed(1)}
      caption={`from ${formatCount(reviewCount, "review")}`}
      emptyMessage={average === null && "Your average shows here with your next review."}
    >
      <MonthlyChart title="Average rating by month" months={months} describeMonth={describeMonth}>
        {(plot) => <RatingLine plot={plot} averages={months.map((month) => month.average)} />}
      </MonthlyChart>
    </InsightCard>
  );
}
