import { useState } from "react";
import Columns from "../../../components/composites/Columns";
import SegmentedControl from "../../../components/composites/SegmentedControl";
import Stack from "../../../components/primitives/Stack";
import CountCard from "./CountCard";
import { buildMonthlySeries, MAX_MONTH_COUNT } from "./monthlySeries";
import RatingCard from "./RatingCard";
import RequestsCard from "./RequestsCard";

const PERIOD_OPTIONS = [3, 6, MAX_MONTH_COUNT].map((value) => ({
  value,
  label: `${value} months`,
}));

export default function InsightCharts({ documents, now, timeZone }) {
  const [monthCount, setMonthCount] = useState(MAX_MONTH_COUNT);
  const series = buildMonthlySeries(documents, { now, timeZone, monthCount });

  return (
    <>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={monthCount}
        onChange={setMonthCount}
      />
      {/* The key makes the charts grow again for each period. */}
      <Stack key={monthCount}>
        <Columns>
          <CountCard
            series={series}
            countName="reviewCount"
            noun="review"
            title="Reviews"
            icon="chatbubbles-outline"
            tone="primary"
          />
          <RatingCard series={series} />
        </Columns>
        <Columns>
          <RequestsCard series={series} />
          <CountCard
            series={series}
            countName="referralCount"
            noun="referral"
            title="Referrals"
            icon="people-outline"
            tone="success"
          />
        </Columns>
      </Stack>
    </>
  );
}
