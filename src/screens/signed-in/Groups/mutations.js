import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import { useOperation } from "../../../store/hooks/useOperation";

/** Returns the OperationButton props of the one action that the membership `status` allows. */
export function useGroupAction({ groupId, name, status }) {
  const joinOperation = useOperation("requestToJoinGroup");
  const leaveOperation = useConfirmedOperation("leaveGroup");

  function createLeaveAction({ label, title, message, successMessage }) {
    const dialog = { title, message, confirmLabel: label, destructive: true };
    const onPress = () => leaveOperation.confirmAndExecute(dialog, { groupId }, { successMessage });
    return { operation: leaveOperation, variant: "tonal", label, onPress };
  }

  if (status === "member") {
    return createLeaveAction({
      label: "Leave",
      title: `Leave ${name}?`,
      message: "Its followers will no longer see your business. To rejoin, you’ll ask again.",
      successMessage: `You left ${name}`,
    });
  }
  if (status === "requested") {
    return createLeaveAction({
      label: "Withdraw",
      title: "Withdraw your request?",
      message: `You can ask to join ${name} again at any time.`,
      successMessage: "Request withdrawn",
    });
  }
  return {
    operation: joinOperation,
    label: "Request to join",
    onPress: () => joinOperation.execute({ groupId }, { successMessage: "Request sent" }),
  };
}
