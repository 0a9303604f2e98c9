import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { getMembersQuery } from "./queries";

const LAST_OWNER_TEXT = "You’re the only owner. To leave, make someone else an owner first.";

/** `useAccountSync` opens the account picker once the membership has ended. */
export default function LeaveTeamButton() {
  const { businessId, business, isOwner, hasPermission } = useAccount();
  const operation = useConfirmedOperation("leaveBusiness");
  const members = useList(isOwner ? getMembersQuery(businessId) : null);
  // With members beyond the first page the count is unknown, and the server decides.
  const isLastOwner =
    !members.hasMore && members.rows.filter(({ role }) => role === "owner").length === 1;

  function leaveTeam() {
    const invitationClause = hasPermission("manageTeam")
      ? ", and any pending invitations you sent are revoked"
      : "";
    const dialog = {
      title: `Leave ${business.name}?`,
      message: `You lose access right away${invitationClause}. To come back, you’ll need a new invitation.`,
      confirmLabel: "Leave",
      destructive: true,
    };
    operation.confirmAndExecute(dialog, {}, { successMessage: `You left ${business.name}` });
  }

  return (
    <>
      {isLastOwner ? (
        <Notice tone="neutral" icon="lock-closed-outline" message={LAST_OWNER_TEXT} />
      ) : (
        <OperationNotice hideOffline operation={operation} />
      )}
      <OperationButton
        operation={operation}
        variant="danger"
        label="Leave team"
        disabled={isLastOwner}
        hint={isLastOwner ? LAST_OWNER_TEXT : undefined}
        onPress={leaveTeam}
      />
    </>
  );
}
