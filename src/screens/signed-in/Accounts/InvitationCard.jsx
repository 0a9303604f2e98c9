import { formatDay } from "sentby-functions/contracts/formatting.js";
import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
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
  const acceptance = useOperation("acceptInvitation");
  const refusal = useOperation("declineInvitation");
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();

  async function acceptInvitation() {
    if (!(await confirmDiscard())) return;
    const successMessage = `You joined ${name}`;
    acceptance.execute({ businessId }, { successMessage, onSuccess: onAccepted });
  }

  async function declineInvitation() {
    const isConfirmed = await confirm({
      title: `Decline ${name}’s invitation?`,
      message: "To join later, you’ll need a new invitation.",
      confirmLabel: "Decline",
      destructive: true,
    });
    if (!isConfirmed) return;
    refusal.execute(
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
      <OperationNotice operations={[acceptance, refusal]} />
      <ButtonRow equal>
        <OperationButton
          operation={acceptance}
          label="Accept"
          aria-label={`Accept invitation from ${name}`}
          disabled={refusal.isPending}
          onPress={acceptInvitation}
        />
        <OperationButton
          variant="tonal"
          operation={refusal}
          label="Decline"
          aria-label={`Decline invitation from ${name}`}
          disabled={acceptance.isPending}
          onPress={declineInvitation}
        />
      </ButtonRow>
    </Card>
  );
}
