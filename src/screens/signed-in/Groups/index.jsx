import { formatDay, formatMonth } from "sentby-functions/contracts/formatting.js";
import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import GroupBlockerNotice from "./GroupBlockerNotice";
import GroupCard from "./GroupCard";
import { getGroupMembershipsQuery } from "./queries";

function GroupMembershipRow({ row }) {
  const { timeZone } = useAccount();
  const dateText =
    row.status === "member"
      ? `Since ${formatMonth(row.joinedAt, timeZone)}`
      : `Asked ${formatDay(row.requestedAt, timeZone)}`;
  return (
    <GroupCard groupId={row.groupId} name={row.groupName} subtitle={dateText} status={row.status} />
  );
}

export default function Groups({ navigation }) {
  const { businessId } = useAccount();
  const list = useList(getGroupMembershipsQuery(businessId));
  const findAction = {
    label: "Find groups nearby",
    icon: "search-outline",
    onPress: () => navigation.navigate("FindGroups"),
  };

  const header = (
    <>
      <Button {...findAction} />
      <GroupBlockerNotice />
      <Section
        title="Your groups"
        description="A group’s followers see your business, deals and posts."
      />
    </>
  );

  return (
    <Screen title="Groups" scroll={false} width="form">
      <PagedList
        list={list}
        rowComponent={GroupMembershipRow}
        header={list.rows.length > 0 ? header : null}
        empty={{
          icon: "business-outline",
          title: "No groups yet",
          message: "Join a local chamber or business group, and its followers will see you.",
          action: findAction,
        }}
      />
    </Screen>
  );
}
