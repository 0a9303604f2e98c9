import PagedList from "../../../components/composites/PagedList";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useSummary } from "../../../store/hooks/useSummary";
import ActivityRow from "./ActivityRow";
import HeadlineStats from "./HeadlineStats";
import NeedsYou from "./NeedsYou";
import { getActivityQuery } from "./queries";

export default function Home({ navigation }) {
  const { businessId, hasPermission } = useAccount();
  const summary = useSummary();
  const activity = useList(getActivityQuery(businessId));
  const canRequestReviews = hasPermission("requestReviews");
  const openRequestReview = () => navigation.navigate("RequestReview");

  const header = (
    <>
      {canRequestReviews ? (
        <ButtonRow>
          <Button label="Request review" icon="paper-plane-outline" onPress={openRequestReview} />
          <Button
            variant="tonal"
            label="Show QR"
            icon="qr-code-outline"
            onPress={() => navigation.navigate("QrRequest")}
          />
        </ButtonRow>
      ) : null}
      <QueryBoundary query={summary}>{(totals) => <NeedsYou summary={totals} />}</QueryBoundary>
      <Section title="Recent updates" />
    </>
  );

  return (
    <Screen title="Home" scroll={false} headerContent={<HeadlineStats summary={summary.data} />}>
      <PagedList
        grouped
        list={activity}
        rowComponent={ActivityRow}
        header={header}
        empty={{
          icon: "chatbubbles-outline",
          title: "Nothing yet",
          message: "New reviews, referrals and redeemed deals will show up here.",
          action: canRequestReviews && { label: "Request a review", onPress: openRequestReview },
        }}
      />
    </Screen>
  );
}
