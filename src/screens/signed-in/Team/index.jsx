import EmptyState from "../../../components/composites/EmptyState";
import ListDetail from "../../../components/composites/ListDetail";
import ListPreview from "../../../components/composites/ListPreview";
import PagedList from "../../../components/composites/PagedList";
import PagingStatus from "../../../components/composites/PagedList/PagingStatus";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { useListSelection } from "../../../utils/useListSelection";
import InvitationRow from "./InvitationRow";
import MemberRow from "./MemberRow";
import MembershipDetail from "./MembershipDetail";
import { getInvitationsQuery, getMembersQuery } from "./queries";

export default function Team({ navigation }) {
  const { userId, businessId, hasPermission } = useAccount();
  const canInvite = hasPermission("manageTeam");
  const offlineProps = useOfflineProps();
  const members = useList(getMembersQuery(businessId));
  const invitations = useList(getInvitationsQuery(businessId));
  const selection = useListSelection("Member", "membershipId");
  const { select, clearSelection, isSplit } = selection;
  const selectedId = selection.selectedId ?? (isSplit ? userId : null);

  const isOnlyMember =
    members.rows.length === 1 && invitations.status === "ready" && invitations.rows.length === 0;
  const inviteAction = {
    ...offlineProps,
    label: "Invite someone",
    icon: "person-add-outline",
    onPress: () => navigation.navigate("InviteMember"),
  };

  const header = (
    <>
      {canInvite && !isOnlyMember ? <Button {...inviteAction} /> : null}
      {invitations.rows.length > 0 ? (
        <Section title="Invitations">
          <ListPreview
            list={invitations}
            rowComponent={InvitationRow}
            rowProps={{ selectedId, onSelect: select }}
          />
        </Section>
      ) : null}
      <PagingStatus list={invitations} />
      <Section title="Members" />
    </>
  );

  const footer = isOnlyMember ? (
    <EmptyState
      icon="people-outline"
      title="Work with others?"
      message="Invite them to ask for reviews and confirm deals from their own phones."
      action={inviteAction}
    />
  ) : null;

  const detail = selectedId && (
    <MembershipDetail key={selectedId} membershipId={selectedId} onRemoved={clearSelection} />
  );

  return (
    <Screen title="Team" scroll={false} width="full">
      <ListDetail detail={detail}>
        <PagedList
          grouped
          list={members}
          rowComponent={MemberRow}
          rowProps={{ onSelect: select }}
          selectedId={selectedId}
          header={header}
          footer={footer}
        />
      </ListDetail>
    </Screen>
  );
}
