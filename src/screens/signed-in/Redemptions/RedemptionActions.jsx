import { useNavigation } from "@react-navigation/native";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";

const REASONS_FIXED_BY_EDITING = ["redemption_limit_reached", "deal_ended", "deal_not_started"];

export default function RedemptionActions({ redemption, onDecided }) {
  const navigation = useNavigation();
  const { hasPermission } = useAccount();
  const confirmOperation = useOperation("confirmRedemption");
  const declineOperation = useConfirmedOperation("declineRedemption");
  const { id: redemptionId, contentId, contentTitle, customerName } = redemption;
  const failedOperation = [declineOperation, confirmOperation].find(({ error }) => error);
  const canFixByEditing =
    hasPermission("publish") && REASONS_FIXED_BY_EDITING.includes(confirmOperation.error?.reason);

  function confirmRedemption() {
    declineOperation.reset();
    const successMessage = `Deal confirmed for ${customerName}`;
    confirmOperation.execute({ redemptionId }, { successMessage, onSuccess: onDecided });
  }

  function declineRedemption() {
    const dialog = {
      title: `Decline ${customerName}’s code?`,
      message: `This code for “${contentTitle}” stops working. They can ask for a new one.`,
      confirmLabel: "Decline code",
      cancelLabel: "Keep it",
      destructive: true,
    };
    const successMessage = "Code declined";
    declineOperation.confirmAndExecute(
      dialog,
      { redemptionId },
      { successMessage, onSuccess: onDecided },
    );
  }

  function editDeal() {
    // Confirm is back in place when the user returns from the editor.
    confirmOperation.reset();
    navigation.navigate("Publish", { contentId });
  }

  return (
    <>
      {failedOperation ? <OperationNotice operation={failedOperation} /> : null}
      <ButtonRow equal>
        {canFixByEditing ? (
          <Button variant="tonal" label="Edit deal" onPress={editDeal} />
        ) : (
          <OperationButton
            operation={confirmOperation}
            label="Confirm"
            aria-label={`Confirm deal for ${customerName}`}
            disabled={declineOperation.isPending}
            onPress={confirmRedemption}
          />
        )}
        <OperationButton
          operation={declineOperation}
          variant="tonal"
          label="Decline"
          aria-label={`Decline deal for ${customerName}`}
          disabled={confirmOperation.isPending}
          onPress={declineRedemption}
        />
      </ButtonRow>
    </>
  );
}
