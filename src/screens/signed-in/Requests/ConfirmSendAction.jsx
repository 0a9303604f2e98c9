import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Text from "../../../components/primitives/Text";
import { useOperation } from "../../../store/hooks/useOperation";

/** Asks about a request that was opened in a phone's composer and never reported as sent. */
export default function ConfirmSendAction({ request }) {
  const operation = useOperation("reportOwnPhoneSend");

  function reportSend(wasSent, successMessage) {
    operation.execute({ requestId: request.id, wasSent }, { successMessage });
  }

  return (
    <>
      <Text variant="caption" tone="secondary">
        Did you send this one from your own phone?
      </Text>
      <OperationNotice hideOffline operation={operation} />
      <ButtonRow>
        <OperationButton
          operation={operation}
          variant="tonal"
          label="Yes, I sent it"
          onPress={() => reportSend(true, "Marked as sent")}
        />
        <OperationButton
          operation={operation}
          variant="text"
          label="No"
          onPress={() => reportSend(false, "Request discarded")}
        />
      </ButtonRow>
    </>
  );
}
