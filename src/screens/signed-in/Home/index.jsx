import PagedList from "../../../components/composites/PagedList";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import Screen from "../../../components/composites/Screen";
import ScrollBody from "../../../components/composites/ScrollBody";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { useSummary } from "../../../store/hooks/useSummary";
import { useLayout } from "../../../utils/useLayout";
import { useRequestAction } from "../Requests/useRequestAction";
import ActivityRow from "./ActivityRow";
import HeadlineStats from "./HeadlineStats";
import NeedsYou from "./NeedsYou";
import { getActivityQuery } from "./queries";

export default function Home({ navigation }) {
  const { businessId } = useAccount();
  const { isNarrow, isSplit } = useLayout();
  const summary = useSummary();
  const activity = useList(getActivityQuery(businessId));
  const requestAction = useRequestAction();
  const offlineProps = useOfflineProps();

  const tasks = (
    <>
      {requestAction ? (
        <ButtonRow>
          <Button
            {...requestAction}
            label="Request review"
            icon={isNarrow ? null : "paper-plane-outline"}
          />
          <Button
            {...offlineProps}
            variant="tonal"
            label="Show QR"
            icon={isNarrow ? null : "qr-code-outline"}
            onPress={() => navigation.navigate("QrRequest")}
          />
        </ButtonRow>
      ) : null}
      <QueryBoundary query={summary}>{(totals) => <NeedsYou summary={totals} />}</QueryBoundary>
    </>
  );
  const header = (
    <>
      {isSplit ? null : tasks}
      <Section title="Recent updates" />
    </>
  );

  return (
    <Screen
      title="Home"
      scroll={false}
      width="full"
      headerContent={<HeadlineStats summary={summary.data} />}
    >
      <Row fill gap="none" align="stretch">
        {isSplit ? (
          <Stack fill>
            <ScrollBody>{tasks}</ScrollBody>
          </Stack>
        ) : null}
        <Stack fill>
          <PagedList
            grouped
            list={activity}
            rowComponent={ActivityRow}
            header={header}
            empty={{
              icon: "chatbubbles-outline",
              title: "Nothing yet",
              message: "New reviews, referrals and redeemed deals will show up here.",
              action: requestAction,
            }}
          />
        </Stack>
      </Row>
    </Screen>
  );
}
