import { useState } from "react";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Text from "../../../components/primitives/Text";
import { useOperation } from "../../../store/hooks/useOperation";

/** Asks about a request that was opened in a phone's composer and never reported as sent. */
export default function ConfirmSendAction({ request }) {
  const operation = useOperation("reportOwnPhoneSend");
  const [lastAnswer, setLastAnswer] = useState(null);

  function getAnswerProps(wasSent, successMessage) {
    return {
      operation,
      loading: operation.isPending && lastAnswer === wasSent,
      disabled: operation.isPending,
      onPress() {
        setLastAnswer(wasSent);
        operation.execute({ requestId: request.id, wasSent }, { successMessage });
      },
    };
  }

  return (
    <>
      <Text variant="caption" tone="secondary">
        Did you send this one from your own phone?
      </Text>
      {operation.error ? <OperationNotice operation={operation} /> : null}
      <ButtonRow>
        <OperationButton
          variant="tonal"
          label="Yes, I sent it"
          {...getAnswerProps(true, "Marked as sent")}
        />
        <OperationButton
          variant="text"
          label="No"
          {...getAnswerProps(false, "Request discarded")}
        />
      </ButtonRow>
    </>
  );
}
