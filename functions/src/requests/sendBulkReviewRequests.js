import { chunk, uniq } from "es-toolkit";
import { createKeyedHash, createToken } from "../core/crypto.js";
import { findRecord } from "../core/records.js";
import { createRefusal, isRefusal } from "../core/refusals.js";
import { runTransaction } from "../core/transactions.js";
import { deliverMessage } from "./deliverMessage.js";
import { reserveMessage } from "./reserveMessage.js";

const CONCURRENT_SEND_COUNT = 5;
const REQUEST_ID_LENGTH = 20;

/** Returns `{ message }` to send, or the final `{ outcome, retryAt? }` of the customer. */
async function reserveBulkMessage(scope, batchKey, customerId) {
  const { services, user, input } = scope;
  // The id derives from the idempotency key, so a repeated call finds its own earlier requests.
  const hash = createKeyedHash(
    services,
    "bulkRequest",
    user.id,
    batchKey,
    input.channel,
    customerId,
  );
  const requestId = hash.slice(0, REQUEST_ID_LENGTH);
  try {
    return await runTransaction(scope, async (transactionScope) => {
      const earlierRequest = await findRecord(transactionScope, "reviewRequests", requestId);
      if (earlierRequest) return { outcome: earlierRequest.reservation ? "sent" : "send_failed" };
      const options = { customerId, channel: input.channel, isFromOwnPhone: false, requestId };
      return { message: await reserveMessage(transactionScope, options) };
    });
  } catch (error) {
    if (!isRefusal(error) || error.details.isRetryable) throw error;
    const { reason, ...details } = error.details;
    return { outcome: reason, ...details };
  }
}

async function finishBulkMessage(services, { message, ...result }) {
  if (!message) return result;
  return { ...result, outcome: (await deliverMessage(services, message)) ? "sent" : "send_failed" };
}

/** Reservations run in sequence, because each one reads and writes the daily count. */
async function sendChunk(scope, batchKey, customerIds) {
  const entries = [];
  const finishEntries = () =>
    Promise.all(entries.map((entry) => finishBulkMessage(scope.services, entry)));
  try {
    for (const customerId of customerIds) {
      entries.push({ customerId, ...(await reserveBulkMessage(scope, batchKey, customerId)) });
    }
  } catch (error) {
    // A repeated call reports the reserved messages as sent, so they must go out now.
    await finishEntries();
    throw error;
  }
  return finishEntries();
}

/** Returns `{ results }`, with one `{ customerId, outcome, retryAt? }` per distinct customer. */
export async function sendBulkReviewRequests(scope) {
  const { services, input, idempotencyKey } = scope;
  if (input.channel === "sms" && !services.smsSender) {
    throw createRefusal(
      "sms_unavailable",
      "Texts go from your own phone, one at a time. To ask several customers at once, use email.",
    );
  }
  const batchKey = idempotencyKey ?? createToken();
  const results = [];
  for (const customerIds of chunk(uniq(input.customerIds), CONCURRENT_SEND_COUNT)) {
    results.push(...(await sendChunk(scope, batchKey, customerIds)));
  }
  return { results };
}
