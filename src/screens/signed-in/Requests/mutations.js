import { useState } from "react";
import { getFirstName } from "sentby-functions/contracts/names.js";
import {
  renderRequestEmailDraft,
  renderRequestText,
} from "sentby-functions/contracts/requestMessage.js";
import { MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useComposer } from "./useComposer";
import { useTextingHoursConfirm } from "./useTextingHoursConfirm";

function renderDraft(channel, message) {
  return channel === "sms"
    ? { body: renderRequestText(message) }
    : renderRequestEmailDraft(message);
}

function getSentMessage({ customer, channel }) {
  return `${MESSAGE_CHANNELS[channel].label} sent to ${getFirstName(customer.name)}`;
}

/**
 * Returns `sendRequest({ customer, channel, fromOwnPhone })`, which texts or emails a review request, with
 * the `operations` to pass to OperationNotice and the `activeChannel` while a send is under way.
 */
export function useSendRequest({ onSent, onComposerError } = {}) {
  const { business } = useAccount();
  const sendOperation = useOperation("sendReviewRequest");
  const reportOperation = useOperation("reportOwnPhoneSend");
  const composer = useComposer({ onError: onComposerError });
  const confirmSendTime = useTextingHoursConfirm();
  const [lastChannel, setLastChannel] = useState(null);
  const [isSendingFromOwnPhone, setIsSendingFromOwnPhone] = useState(false);

  /** Opens the reserved request `requestId` in the composer and reports whether it was sent. */
  async function sendFromOwnPhone(target, { requestId, url, optOutUrl }) {
    const { customer, channel } = target;
    setIsSendingFromOwnPhone(true);
    const wasSent = await composer.composeMessage({
      channel,
      customer,
      ...renderDraft(channel, { business, customer, url, optOutUrl }),
      confirmationMessage: `If the ${MESSAGE_CHANNELS[channel].noun} to ${getFirstName(customer.name)} didn’t go out, we’ll discard its link so you can ask again.`,
    });
    // A dismissed dialog leaves the request unconfirmed under "Requests pending".
    if (wasSent !== null) {
      const options = wasSent ? { successMessage: getSentMessage(target), onSuccess: onSent } : {};
      await reportOperation.execute({ requestId, wasSent }, options);
    }
    setIsSendingFromOwnPhone(false);
  }

  async function sendRequest(target) {
    const { customer, channel, fromOwnPhone = false } = target;
    if (!(await confirmSendTime(channel))) return;
    composer.reset();
    reportOperation.reset();
    setLastChannel(channel);
    await sendOperation.execute(
      { customerId: customer.id, channel, fromOwnPhone },
      {
        successMessage: (result) => !result.isFromOwnPhone && getSentMessage(target),
        onSuccess: (result) =>
          result.isFromOwnPhone ? sendFromOwnPhone(target, result) : onSent?.(),
      },
    );
  }

  return {
    sendRequest,
    activeChannel: sendOperation.isPending || isSendingFromOwnPhone ? lastChannel : null,
    blocker: sendOperation.blocker,
    operations: [sendOperation, reportOperation, composer],
  };
}
