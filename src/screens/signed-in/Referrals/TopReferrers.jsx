import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { needsThanks } from "sentby-functions/contracts/referrals.js";
import QueryFallback from "../../../components/composites/QueryFallback";
import { useReportSavedAt } from "../../../components/composites/Screen/savedAt";
import Section from "../../../components/composites/Section";
import SkeletonList from "../../../components/composites/SkeletonList";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { useSummary } from "../../../store/hooks/useSummary";
import PeriodControl from "./PeriodControl";
import { getTopReferrersQuery, PERIODS, TOP_REFERRER_COUNT } from "./queries";
import ReferrerRow from "./ReferrerRow";
import { styles } from "./styles";
import ThankYouSheet from "./ThankYouSheet";

function ReferrerChart({ tallies, periodName, selectedId, onSelect }) {
  const navigation = useNavigation();
  const { hasPermission } = useAccount();
  const { data: summary } = useSummary();
  const offlineProps = useOfflineProps();
  const [thankedCustomerId, setThankedCustomerId] = useState(null);
  const { countField, totalField } = PERIODS[periodName];
  const topTallies = tallies.slice(0, TOP_REFERRER_COUNT);
  const unthankedTally = hasPermission("requestReviews") && topTallies.find(needsThanks);

  return (
    <Card padded={false}>
      <Section
        title="Top referrers"
        detail={formatCount(summary[totalField] ?? 0, "referral")}
        style={styles.chartHeading}
      />
      <Stack gap="none" style={styles.chartRows}>
        {topTallies.map((tally) => (
          <ReferrerRow
            key={tally.id}
            row={tally}
            topTally={tallies[0]}
            countField={countField}
            selected={tally.id === selectedId}
            onSelect={onSelect}
          />
        ))}
      </Stack>
      {unthankedTally || tallies.length > topTallies.length ? (
        <ButtonRow style={styles.chartFooter}>
          {unthankedTally ? (
            <Button
              {...offlineProps}
              variant="tonal"
              icon="heart-outline"
              label={`Thank ${getFirstName(unthankedTally.referrerName)}`}
              onPress={() => setThankedCustomerId(unthankedTally.id)}
            />
          ) : null}
          {tallies.length > topTallies.length ? (
            <Button
              variant="text"
              label="See all"
              aria-label="See all referrers"
              onPress={() => navigation.navigate("Referrers", { periodName })}
            />
          ) : null}
        </ButtonRow>
      ) : null}
      {thankedCustomerId ? (
        <ThankYouSheet customerId={thankedCustomerId} onClose={() => setThankedCustomerId(null)} />
      ) : null}
    </Card>
  );
}

export default function TopReferrers({ selectedId, onSelect }) {
  const { businessId } = useAccount();
  const [periodName, setPeriodName] = useState("recent");
  // Both rankings stay loaded, so that the bars move from one to the other without a skeleton.
  const rankings = {
    recent: useList(getTopReferrersQuery(businessId, "recent")),
    allTime: useList(getTopReferrersQuery(businessId, "allTime")),
  };
  const ranking = rankings[periodName];
  useReportSavedAt(ranking.savedAt);

  return (
    <>
      <PeriodControl value={periodName} onChange={setPeriodName} />
      {ranking.rows.length > 0 ? (
        <ReferrerChart
          tallies={ranking.rows}
          periodName={periodName}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      ) : (
        <QueryFallback
          query={ranking}
          skeleton={<SkeletonList rowCount={TOP_REFERRER_COUNT} />}
          empty={{
            icon: "trophy-outline",
            title: "No referrals in the last 90 days",
            message: "Your earlier referrers are still counted.",
            action: {
              label: "See all time",
              variant: "tonal",
              onPress: () => setPeriodName("allTime"),
            },
          }}
        />
      )}
    </>
  );
}
