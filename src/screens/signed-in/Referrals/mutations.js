import { useState } from "react";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { thankYouTextSchema } from "sentby-functions/contracts/operations/referrals.js";
import { MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";

/**
 * Returns `sendNote(channel)`, which opens the note in `form` in the phone's composer and saves it
 * once it was sent, and `errorMessage` for a phone that has no such composer.
 */
export function useSendThankYouNote(form, customer) {
  const { composers } = useServices();
  const { business } = useAccount();
  const confirm = useConfirm();
  const [errorMessage, setErrorMessage] = useState(null);

  function openComposer(channel) {
    const body = thankYouTextSchema.parse(form.getValues("text"));
    const subject = `Thank you from ${business.name}`;
    return channel === "sms"
      ? composers.composeText({ phone: customer.phone, body })
      : composers.composeEmail({ email: customer.email, subject, body });
  }

  async function sendNote(channel) {
    setErrorMessage(null);
    if (!(await form.trigger("text"))) return;
    const { noun } = MESSAGE_CHANNELS[channel];
    const outcome = await openComposer(channel).catch(() => "unavailable");
    if (outcome === "unavailable") setErrorMessage(`This device isn’t set up to send ${noun}s.`);

    const wasSent =
      outcome === "unknown"
        ? await confirm({
            title: "Did you send it?",
            message: `If the ${noun} went out, we’ll keep it on ${getFirstName(customer.name)}’s page.`,
            confirmLabel: "Yes, I sent it",
            cancelLabel: "No",
          })
        : outcome === "sent";
    if (!wasSent) return;
    form.setValue("channel", channel);
    await form.submit();
  }

  return { sendNote, errorMessage };
}
