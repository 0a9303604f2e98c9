import { hasPermission, isOwner } from "sentby-functions/contracts/access.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import { useAccount } from "../../../store/hooks/useAccount";

export default function MemberActions({ member, name, onRemoved }) {
  const { business, membership: actor } = useAccount();
  const promoteOperation = useConfirmedOperation("makeOwner");
  const removeOperation = useConfirmedOperation("removeMember");
  const canPromote = isOwner(actor) && !isOwner(member);
  const input = { membershipId: member.id };

  function makeOwner() {
    const dialog = {
      title: `Make ${name} an owner?`,
      message: `Owners can do everything: manage the plan, remove other owners and delete ${business.name}. You stay an owner too.`,
      confirmLabel: "Make owner",
    };
    promoteOperation.confirmAndExecute(dialog, input, {
      successMessage: `${name} is now an owner`,
    });
  }

  function removeMember() {
    const invitationClause = hasPermission(member, "manageTeam")
      ? ", and any pending invitations they sent are revoked"
      : "";
    const dialog = {
      title: `Remove ${name}?`,
      message: `They lose access to ${business.name} right away${invitationClause}. Their past work stays, and you can invite them again.`,
      confirmLabel: "Remove",
      destructive: true,
    };
    removeOperation.confirmAndExecute(dialog, input, {
      successMessage: `${name} was removed`,
      onSuccess: onRemoved,
    });
  }

  return (
    <>
      <OperationNotice
        hideOffline
        operations={canPromote ? [promoteOperation, removeOperation] : [removeOperation]}
      />
      <OperationButton
        operation={removeOperation}
        variant="danger"
        label="Remove from team"
        onPress={removeMember}
      />
      {canPromote ? (
        <OperationButton
          operation={promoteOperation}
          variant="text"
          icon="key-outline"
          label="Make an owner"
          onPress={makeOwner}
        />
      ) : null}
    </>
  );
}
