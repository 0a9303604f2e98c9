import { useNavigation } from "@react-navigation/native";
import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Card from "../../../components/primitives/Card";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { navigateToTab } from "../../../utils/navigateToTab";
import { useLayout } from "../../../utils/useLayout";
import CodeEntryCard from "./CodeEntryCard";
import HistoryList from "./HistoryList";
import PendingRedemption from "./PendingRedemption";
import { getRedemptionsQuery } from "./queries";

function PendingRedemptionCard({ row }) {
  return (
    <Card>
      <PendingRedemption redemption={row} />
    </Card>
  );
}

export default function Redemptions() {
  const navigation = useNavigation();
  const { businessId } = useAccount();
  const { isSplit } = useLayout();
  const list = useList(getRedemptionsQuery(businessId, "pending"));

  const historyAction = {
    label: "History",
    icon: "time-outline",
    onPress: () => navigation.navigate("RedemptionHistory"),
  };
  const header = (
    <>
      <CodeEntryCard />
      <Section title="Waiting for you" action={isSplit ? undefined : historyAction} />
    </>
  );
  const empty = {
    icon: "ticket-outline",
    title: "No codes waiting",
    message: "When a customer gets one of your deals, their code shows up here.",
    action: {
      label: "See your deals",
      variant: "tonal",
      onPress: () => navigateToTab(navigation, "Posts", { tab: "live" }),
    },
  };

  return (
    <Screen title="Redemptions" scroll={false} width={isSplit ? "full" : "form"}>
      <Row fill gap="none" align="stretch">
        <Stack fill>
          <PagedList
            list={list}
            rowComponent={PendingRedemptionCard}
            header={header}
            empty={empty}
          />
        </Stack>
        {isSplit ? (
          <Stack fill>
            <HistoryList heading={<Section title="Past redemptions" />} />
          </Stack>
        ) : null}
      </Row>
    </Screen>
  );
}
