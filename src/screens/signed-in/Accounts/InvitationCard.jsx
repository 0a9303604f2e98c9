import { formatDay } from "sentby-functions/contracts/formatting.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import { useConfirmDiscard } from "../../../components/composites/Form/editedForms";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Avatar from "../../../components/primitives/Avatar";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import { useOperation } from "../../../store/hooks/useOperation";

export default function InvitationCard({ invitation, onAccepted, onDeclined }) {
  const { businessId, name, logoUrl, invitedByName, expiresAt } = invitation;
  const acceptOperation = useOperation("acceptInvitation");
  const declineOperation = useConfirmedOperation("declineInvitation");
  const confirmDiscard = useConfirmDiscard();

  async function acceptInvitation() {
    if (!(await confirmDiscard())) return;
    const successMessage = `You joined ${name}`;
    acceptOperation.execute({ businessId }, { successMessage, onSuccess: onAccepted });
  }

  function declineInvitation() {
    const dialog = {
      title: `Decline ${name}’s invitation?`,
      message: "To join later, you’ll need a new invitation.",
      confirmLabel: "Decline",
      destructive: true,
    };
    declineOperation.confirmAndExecute(
      dialog,
      { businessId },
      { successMessage: "Invitation declined", onSuccess: onDeclined },
    );
  }

  return (
    <Card>
      <ListRow
        padded={false}
        leading={<Avatar square name={name} imageUrl={logoUrl} size={44} />}
        title={name}
        subtitle={`Invited by ${invitedByName} · expires ${formatDay(expiresAt)}`}
      />
      <OperationNotice operations={[acceptOperation, declineOperation]} />
      <ButtonRow equal>
        <OperationButton
          operation={acceptOperation}
          label="Accept"
          aria-label={`Accept invitation from ${name}`}
          disabled={declineOperation.isPending}
          onPress={acceptInvitation}
        />
        <OperationButton
          variant="tonal"
          operation={declineOperation}
          label="Decline"
          aria-label={`Decline invitation from ${name}`}
          disabled={acceptOperation.isPending}
          onPress={declineInvitation}
        />
      </ButtonRow>
    </Card>
  );
}
