import { useState } from "react";
import { MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
import { useServices } from "../../../services/ServicesContext";

/**
 * Sends a text or an email from the user's own phone. `composeMessage` resolves to whether it was
 * sent. If the composer reports no outcome, as on Android, a dialog with `confirmationMessage` asks
 * the user, and dismissing it resolves to null. The result is an `operation` for OperationNotice.
 */
export function useComposer({ onError } = {}) {
  const { composers } = useServices();
  const confirm = useConfirm();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  function openComposer({ channel, customer, subject, body }) {
    return channel === "sms"
      ? composers.composeText({ phone: customer.phone, body })
      : composers.composeEmail({ email: customer.email, subject, body });
  }

  async function composeMessage({ confirmationMessage, ...draft }) {
    setError(null);
    setIsPending(true);
    const outcome = await openComposer(draft).catch(() => "unavailable");
    setIsPending(false);

    if (outcome === "unavailable") {
      const { noun } = MESSAGE_CHANNELS[draft.channel];
      const composerError = { message: `This device isn’t set up to send ${noun}s.` };
      setError(composerError);
      onError?.(composerError);
    }
    if (outcome !== "unknown") return outcome === "sent";
    return confirm({
      title: "Did you send it?",
      message: confirmationMessage,
      confirmLabel: "Yes, I sent it",
      cancelLabel: "No",
    });
  }

  return { composeMessage, isPending, error, reset: () => setError(null) };
}
