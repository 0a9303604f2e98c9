import { getFirstName } from "sentby-functions/contracts/names.js";
import { thankYouTextSchema } from "sentby-functions/contracts/operations/referrals.js";
import { MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import { useAccount } from "../../../store/hooks/useAccount";
import { useComposer } from "../Requests/useComposer";

/**
 * Returns `sendNote(channel)`, which opens the note in `form` in the phone's composer and saves it
 * once it was sent, and the `useComposer` result as `composer`.
 */
export function useSendThankYouNote(form, customer) {
  const { business } = useAccount();
  const composer = useComposer();

  async function sendNote(channel) {
    if (!(await form.trigger("text"))) return;
    const wasSent = await composer.composeMessage({
      channel,
      customer,
      subject: `Thank you from ${business.name}`,
      body: thankYouTextSchema.parse(form.getValues("text")),
      confirmationMessage: `If the ${MESSAGE_CHANNELS[channel].noun} went out, we’ll keep it on ${getFirstName(customer.name)}’s page.`,
    });
    if (!wasSent) return;
    form.setValue("channel", channel);
    await form.submit();
  }

  return { sendNote, composer };
}
