import { useState } from "react";
import EmptyState from "../../../components/composites/EmptyState";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import Screen from "../../../components/composites/Screen";
import StatRow from "../../../components/composites/StatRow";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useSummary } from "../../../store/hooks/useSummary";
import { useRequestAction } from "../Requests/useRequestAction";
import InsightCharts from "./InsightCharts";
import InsightsSkeleton from "./InsightsSkeleton";
import { sumTotals } from "./monthlySeries";
import { getMonthlyTotalsQuery } from "./queries";

function hasActivity({ reviewCount, referralCount, requests }) {
  return reviewCount + referralCount + requests.sent > 0;
}

function listAllTimeStats({ average, reviewCount, referralCount }) {
  return [
    { value: average?.toFixed(1) ?? "–", label: "overall rating", icon: "star" },
    { value: reviewCount.toLocaleString("en-US"), label: "total reviews" },
    { value: referralCount.toLocaleString("en-US"), label: "total referrals" },
  ];
}

export default function Insights() {
  const account = useAccount();
  const [now] = useState(Date.now);
  const list = useList(getMonthlyTotalsQuery(account, now));
  const allTime = sumTotals([useSummary().data]);
  const requestAction = useRequestAction();

  return (
    <Screen
      title="Insights"
      headerContent={
        hasActivity(allTime) ? <StatRow onGradient stats={listAllTimeStats(allTime)} /> : null
      }
    >
      <QueryBoundary query={{ ...list, data: list.rows }} skeleton={<InsightsSkeleton />}>
        {(documents) =>
          hasActivity(sumTotals(documents)) ? (
            <InsightCharts documents={documents} now={now} timeZone={account.timeZone} />
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title="Nothing to chart yet"
              message="Reviews, requests and referrals from the last 12 months will show up here."
              action={requestAction}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
