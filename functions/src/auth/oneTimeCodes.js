import { randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "../contracts/oneTimeCodes.js";
import { createKeyedHash } from "../core/crypto.js";
import { getDocument } from "../core/documents.js";
import { checkRateLimit, consumeRateLimit } from "../core/rateLimits.js";
import { createFieldRefusal } from "../core/refusals.js";
import { addDuration } from "../core/time.js";
import { runTransaction } from "../core/transactions.js";
import { deliverCode, requireDeliveryChannel } from "./deliverCode.js";

// `contact` is normalized. `purpose` is a string such as "signIn" or `deal:${contentId}`: a code
// works only for the purpose that it was sent for, while the limits span all purposes.

export const CONTACT_SEND_LIMIT = { name: "codeSendsPerContact", maxCount: 5, windowMinutes: 15 };
export const CONTACT_FAILURE_LIMIT = { name: "codeFailures", maxCount: 5, windowMinutes: 30 };

function getAddressSendLimit({ settings }) {
  return { name: "codeSendsPerAddress", maxCount: settings.maxCodesPerAddress, windowMinutes: 60 };
}

function getCodeReference(services, { contact, purpose }) {
  const id = createKeyedHash(services, "oneTimeCode", contact, purpose);
  return services.firestore.collection("oneTimeCodes").doc(id);
}

function hashCode(services, { contact, purpose, code }) {
  return createKeyedHash(services, "oneTimeCode", contact, purpose, code);
}

/**
 * Sends a new code, which replaces the previous one. `clientAddress` is a result of
 * `getClientAddress`, and `actionText` completes "Enter it within 10 minutes to …".
 * Refusal reasons: `sms_unavailable`, `rate_limited`, `code_not_sent`.
 */
export async function sendOneTimeCode(services, { contact, purpose, clientAddress, actionText }) {
  requireDeliveryChannel(services, contact);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await runTransaction({ services }, async (scope) => {
    await Promise.all([
      consumeRateLimit(scope, CONTACT_SEND_LIMIT, contact),
      consumeRateLimit(scope, getAddressSendLimit(services), clientAddress),
    ]);
    scope.transaction.set(getCodeReference(services, { contact, purpose }), {
      codeHash: hashCode(services, { contact, purpose, code }),
      deleteAt: addDuration(scope.now, { minutes: CODE_LIFETIME_MINUTES }),
    });
  });
  await deliverCode(services, { contact, code, actionText });
}

/**
 * Uses up `attempt.code` and returns the result of `onVerified(scope)`, which runs in the same
 * transaction: if it throws, the code stays valid. `attempt` is `{ contact, purpose, code }`, with
 * `code` parsed by `oneTimeCodeSchema`. Refusal reasons: `invalid_code`, `rate_limited`.
 */
export async function verifyOneTimeCode(services, attempt, onVerified) {
  const { isValid, result } = await runTransaction({ services }, async (scope) => {
    const reference = getCodeReference(services, attempt);
    const [countFailure, storedCode] = await Promise.all([
      checkRateLimit(scope, CONTACT_FAILURE_LIMIT, attempt.contact),
      getDocument(scope, reference),
    ]);
    if (storedCode?.deleteAt > scope.now && storedCode.codeHash === hashCode(services, attempt)) {
      scope.transaction.delete(reference);
      return { isValid: true, result: await onVerified(scope) };
    }
    // Throwing here would roll back the failure count.
    countFailure();
    return { isValid: false };
  });
  if (isValid) return result;
  const message = "Invalid code. Check the latest message, or ask for a new code.";
  throw createFieldRefusal("code", message, "invalid_code");
}
