import EmptyState from "../../../components/composites/EmptyState";
import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import CustomerListDetail from "../Customers/CustomerListDetail";
import { useRequestAction } from "../Requests/useRequestAction";
import AnswerRow from "./AnswerRow";
import { getAnswersQuery, getTopReferrersQuery } from "./queries";
import TopReferrers from "./TopReferrers";
import { useReferralSelection } from "./useReferralSelection";

export default function Referrals({ navigation }) {
  const { businessId, hasPermission } = useAccount();
  const answers = useList(getAnswersQuery(businessId));
  const { select, selectTally, isSplit, ...selection } = useReferralSelection();
  // A wide screen opens on the top referring customer instead of an empty pane.
  const ranking = useList(isSplit ? getTopReferrersQuery(businessId, "recent") : null);
  const topCustomerTally = ranking.rows.find(({ referrerCustomerId }) => referrerCustomerId);
  const selectedId = selection.selectedId ?? topCustomerTally?.id;
  const requestAction = useRequestAction();
  const offlineProps = useOfflineProps();
  const canRecord = hasPermission("requestReviews");
  const recordAction = {
    ...offlineProps,
    label: "Record an answer",
    onPress: () => navigation.navigate("RecordAnswer"),
  };

  const header = answers.rows.length > 0 && (
    <>
      <TopReferrers selectedId={selectedId} onSelect={selectTally} />
      <Section title="Answers" action={canRecord && { ...recordAction, icon: "add" }} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="people-outline"
      title="Find out who sends you business"
      message="Every review request also asks “Who sent you?” The answers and your top referrers will show up here."
      action={requestAction}
    >
      {canRecord ? <Button variant="text" {...recordAction} /> : null}
    </EmptyState>
  );

  return (
    <Screen title="Who sent you" scroll={false} width="full">
      <CustomerListDetail selectedId={selectedId}>
        <PagedList
          grouped
          list={answers}
          header={header}
          rowComponent={AnswerRow}
          rowProps={{ onSelect: select }}
          selectedId={selectedId}
          empty={emptyState}
        />
      </CustomerListDetail>
    </Screen>
  );
}
