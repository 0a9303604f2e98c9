import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import { useAccount } from "../../../store/hooks/useAccount";

/** `useAccountSync` opens the account picker once the membership has ended. */
export default function LeaveTeamButton() {
  const { business } = useAccount();
  const operation = useConfirmedOperation("leaveBusiness");

  function leaveTeam() {
    const dialog = {
      title: `Leave ${business.name}?`,
      message: "You lose access right away. To come back, you’ll need a new invitation.",
      confirmLabel: "Leave",
      destructive: true,
    };
    operation.confirmAndExecute(dialog, {}, { successMessage: `You left ${business.name}` });
  }

  return (
    <>
      <OperationNotice hideOffline operation={operation} />
      <OperationButton
        operation={operation}
        variant="danger"
        label="Leave team"
        onPress={leaveTeam}
      />
    </>
  );
}
