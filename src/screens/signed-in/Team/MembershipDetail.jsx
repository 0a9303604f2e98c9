import { isActiveMember } from "sentby-functions/contracts/access.js";
import { isInvitation } from "sentby-functions/contracts/team.js";
import EmptyState from "../../../components/composites/EmptyState";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import InvitationDetail from "./InvitationDetail";
import MemberDetail from "./MemberDetail";
import { getMembershipPath } from "./queries";

const MISSING_STATE = {
  icon: "id-card-outline",
  title: "No longer here",
  message: "They left the team, or their invitation was accepted or revoked.",
};

export default function MembershipDetail({ membershipId, onRemoved }) {
  const { businessId } = useAccount();
  const query = useDocument(getMembershipPath(businessId, membershipId));

  function renderMembership(membership) {
    if (isActiveMember(membership))
      return <MemberDetail member={membership} onRemoved={onRemoved} />;
    if (isInvitation(membership)) {
      return <InvitationDetail invitation={membership} onRevoked={onRemoved} />;
    }
    return <EmptyState {...MISSING_STATE} />;
  }

  return (
    <QueryBoundary query={query} missing={MISSING_STATE}>
      {renderMembership}
    </QueryBoundary>
  );
}
