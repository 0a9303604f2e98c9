import { useState } from "react";
import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import CustomerListDetail from "../Customers/CustomerListDetail";
import PeriodControl from "./PeriodControl";
import { getRankingQuery, PERIODS } from "./queries";
import ReferrerRow from "./ReferrerRow";
import { styles } from "./styles";
import { useReferralSelection } from "./useReferralSelection";

export default function Referrers({ route }) {
  const { businessId } = useAccount();
  const [periodName, setPeriodName] = useState(route.params?.periodName ?? "recent");
  const ranking = useList(getRankingQuery(businessId, periodName));
  const { selectedId, selectTally } = useReferralSelection();

  return (
    <Screen title="All referrers" scroll={false} width="full">
      <CustomerListDetail selectedId={selectedId}>
        <PagedList
          grouped
          list={ranking}
          header={<PeriodControl value={periodName} onChange={setPeriodName} />}
          rowComponent={ReferrerRow}
          rowProps={{
            topTally: ranking.rows[0],
            countField: PERIODS[periodName].countField,
            onSelect: selectTally,
            style: styles.rankedRow,
          }}
          selectedId={selectedId}
          empty={{
            icon: "trophy-outline",
            title: "No referrals in this period",
            message: "Each answer to “Who sent you?” is counted here right away.",
          }}
        />
      </CustomerListDetail>
    </Screen>
  );
}
