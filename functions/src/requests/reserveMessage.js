import { findMessageBlocker, MESSAGE_CHANNELS } from "../contracts/reviewRequests.js";
import { createRefusal } from "../core/refusals.js";
import { addDuration } from "../core/time.js";
import { loadContactStates } from "../customers/contactStates.js";
import { requireCustomer } from "../customers/customerRecords.js";
import { applyContactStates, reserveCooldown } from "./cooldowns.js";
import { checkDailyCap, getDailyMessageCount, incrementDailyMessageCount } from "./dailyCap.js";
import { listFailedRequests } from "./failedRequests.js";
import { createRequestRecord, setRequestStatus } from "./requestRecords.js";
import { createReviewLink } from "./reviewLinks.js";

// A function runs for at most 5 minutes. A person may take longer in the phone's composer.
const SERVER_SEND_TIMEOUT = { minutes: 5 };
const OWN_PHONE_SEND_TIMEOUT = { hours: 1 };

/**
 * Checks every rule for a text or email, then stores its request, cooldown and link. Every sending
 * path starts here. The request replaces the customer's failed one, which is how Retry works.
 * Returns the message to send: `{ request, business, customer, contact, url, optOutUrl }`.
 */
export async function reserveMessage(scope, { customerId, channel, isFromOwnPhone, requestId }) {
  const { business, now } = scope;
  const customer = await requireCustomer(scope, customerId);
  const [contactStates, dailyMessageCount, failedRequests] = await Promise.all([
    loadContactStates(scope, customer),
    getDailyMessageCount(scope),
    listFailedRequests(scope, customer),
  ]);
  const contact = customer[MESSAGE_CHANNELS[channel].contactType];

  const recipient = applyContactStates(customer, contactStates, contact);
  const blocker = findMessageBlocker(recipient, channel, { now, timeZone: business.timeZone });
  if (blocker) {
    const { reason, message, ...details } = blocker;
    throw createRefusal(reason, message, details);
  }
  checkDailyCap(scope, dailyMessageCount);

  failedRequests.forEach((failedRequest) => setRequestStatus(scope, failedRequest, "canceled"));
  const request = createRequestRecord(scope, {
    id: requestId,
    customer,
    channel,
    isFromOwnPhone,
    sendDeadlineAt: addDuration(now, isFromOwnPhone ? OWN_PHONE_SEND_TIMEOUT : SERVER_SEND_TIMEOUT),
    reservation: reserveCooldown(scope, { customer, contactStates, contact }),
  });
  incrementDailyMessageCount(scope, request, 1);
  return { request, business, customer, contact, ...createReviewLink(scope, request, contact) };
}
