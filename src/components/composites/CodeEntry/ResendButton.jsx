import { formatCount } from "sentby-functions/contracts/formatting.js";
import { useCountdown } from "../../../utils/useCountdown";
import OperationButton from "../OperationButton";

const RESEND_DELAY_SECONDS = 30;

export default function ResendButton({ delivery, input, onResend }) {
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  function resendCode() {
    onResend();
    delivery.execute(input, { successMessage: "New code sent", onSuccess: restartCountdown });
  }

  return (
    <OperationButton
      variant="text"
      operation={delivery}
      label={isWaiting ? `Resend in ${formatCount(remainingSeconds, "second")}` : "Resend code"}
      disabled={isWaiting}
      onPress={resendCode}
    />
  );
}
