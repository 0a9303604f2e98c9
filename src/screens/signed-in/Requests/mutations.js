import { useState } from "react";
import { getFirstName } from "sentby-functions/contracts/names.js";
import {
  renderRequestEmailDraft,
  renderRequestText,
} from "sentby-functions/contracts/requestMessage.js";
import { MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useTextingHoursConfirm } from "./useTextingHoursConfirm";

const WAS_SENT_BY_OUTCOME = { sent: true, canceled: false, unavailable: false };

function openComposer(composers, channel, message) {
  const { phone, email } = message.customer;
  return channel === "sms"
    ? composers.composeText({ phone, body: renderRequestText(message) })
    : composers.composeEmail({ email, ...renderRequestEmailDraft(message) });
}

function getSentMessage({ customer, channel }) {
  return `${MESSAGE_CHANNELS[channel].label} sent to ${getFirstName(customer.name)}`;
}

/** Opens the phone's composer with a reserved request and reports whether the user sent it. */
function useOwnPhoneSend(onSent) {
  const { composers } = useServices();
  const { business } = useAccount();
  const confirm = useConfirm();
  const reportOperation = useOperation("reportOwnPhoneSend");

  function askWhetherSent({ customer, channel }) {
    return confirm({
      title: "Did you send it?",
      message: `If the ${MESSAGE_CHANNELS[channel].noun} to ${getFirstName(customer.name)} didn’t go out, we’ll discard its link so you can ask again.`,
      confirmLabel: "Yes, I sent it",
      cancelLabel: "No",
    });
  }

  async function sendFromOwnPhone(target, { requestId, url, optOutUrl }) {
    const { customer, channel } = target;
    const message = { business, customer, url, optOutUrl };
    const outcome = await openComposer(composers, channel, message).catch(() => "unavailable");
    const wasSent = WAS_SENT_BY_OUTCOME[outcome] ?? (await askWhetherSent(target));
    // A dismissed question leaves the request unconfirmed under "Requests pending".
    if (wasSent === null) return;
    const options = wasSent ? { successMessage: getSentMessage(target), onSuccess: onSent } : {};
    await reportOperation.execute({ requestId, wasSent }, options);
    return outcome;
  }

  return { reportOperation, sendFromOwnPhone };
}

/**
 * Returns `send({ customer, channel, fromOwnPhone })`, which texts or emails a review request, with
 * the `operations` to pass to OperationNotice and the `activeChannel` while a send is under way.
 */
export function useSendRequest({ onSent } = {}) {
  const sendOperation = useOperation("sendReviewRequest");
  const confirmSendTime = useTextingHoursConfirm();
  const { reportOperation, sendFromOwnPhone } = useOwnPhoneSend(onSent);
  const [lastChannel, setLastChannel] = useState(null);
  const [isComposing, setIsComposing] = useState(false);
  const [composerError, setComposerError] = useState(null);

  async function finishSend(target, result) {
    if (!result.isFromOwnPhone) return onSent?.();
    setIsComposing(true);
    const outcome = await sendFromOwnPhone(target, result);
    setIsComposing(false);
    if (outcome === "unavailable") {
      const { noun } = MESSAGE_CHANNELS[target.channel];
      setComposerError({ message: `This device isn’t set up to send ${noun}s.` });
    }
  }

  async function send(target) {
    const { customer, channel, fromOwnPhone = false } = target;
    if (!(await confirmSendTime(channel))) return;
    setComposerError(null);
    reportOperation.reset();
    setLastChannel(channel);
    await sendOperation.execute(
      { customerId: customer.id, channel, fromOwnPhone },
      {
        successMessage: (result) => !result.isFromOwnPhone && getSentMessage(target),
        onSuccess: (result) => finishSend(target, result),
      },
    );
  }

  return {
    send,
    activeChannel: sendOperation.isPending || isComposing ? lastChannel : null,
    blocker: sendOperation.blocker,
    operations: [sendOperation, reportOperation, { error: composerError }],
  };
}
