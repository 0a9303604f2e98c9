import { MESSAGE_CHANNELS } from "../contracts/reviewRequests.js";
import { createRefusal } from "../core/refusals.js";
import { requireCustomer } from "../customers/customerRecords.js";
import { deliverMessage } from "./deliverMessage.js";
import { createRequestRecord } from "./requestRecords.js";
import { reserveMessage } from "./reserveMessage.js";
import { createReviewLink } from "./reviewLinks.js";

async function createQrRequest(scope, customerId) {
  const customer = customerId ? await requireCustomer(scope, customerId) : null;
  const request = createRequestRecord(scope, { customer, channel: "qr" });
  const { url } = createReviewLink(scope, request, null);
  return { requestId: request.id, url };
}

async function deliverOrRefuse({ services, idempotencyReference }, message) {
  if (await deliverMessage(services, message)) return;
  // Otherwise a repeated call would replay the stored result as a success.
  await idempotencyReference?.delete();
  const { id: requestId, channel } = message.request;
  throw createRefusal(
    "send_failed",
    `The ${MESSAGE_CHANNELS[channel].noun} couldn’t be sent. Try again, or send it from your own phone.`,
    { requestId },
  );
}

export async function sendReviewRequest(scope) {
  const { customerId, channel, fromOwnPhone } = scope.input;
  if (channel === "qr") return createQrRequest(scope, customerId);

  const isFromOwnPhone = Boolean(fromOwnPhone) || (channel === "sms" && !scope.services.smsSender);
  const message = await reserveMessage(scope, { customerId, channel, isFromOwnPhone });
  const result = { requestId: message.request.id, url: message.url };
  if (isFromOwnPhone) return { ...result, isFromOwnPhone, optOutUrl: message.optOutUrl };

  scope.transaction.afterCommit(() => deliverOrRefuse(scope, message));
  return result;
}
