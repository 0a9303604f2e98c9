import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useRequestAction } from "../Requests/useRequestAction";
import LeadCard from "./LeadCard";
import { getPendingLeadsQuery } from "./queries";

export default function Leads() {
  const { businessId } = useAccount();
  const requestAction = useRequestAction();
  const list = useList(getPendingLeadsQuery(businessId));

  const header = (
    <Section
      title="Waiting to hear from you"
      description="Get in touch first. Accepting adds them as a customer and deletes their message."
    />
  );
  const empty = {
    icon: "gift-outline",
    title: "Nobody is waiting",
    message: "After a review, customers can share a link. Friends who use it will show up here.",
    action: requestAction,
  };

  return (
    <Screen title="Referred friends" scroll={false} width="form">
      <PagedList
        list={list}
        rowComponent={LeadCard}
        header={list.rows.length > 0 ? header : null}
        empty={empty}
      />
    </Screen>
  );
}
