import { preloadRecord } from "../core/records.js";
import { requireCustomer } from "../customers/customerRecords.js";
import { recordReferralAnswer } from "./recordReferralAnswer.js";

export function preloadAnswerRecords(scope) {
  const { customerId, referrerCustomerId } = scope.input;
  preloadRecord(scope, "referralAnswers", customerId);
  if (referrerCustomerId) preloadRecord(scope, "referrers", referrerCustomerId);
}

/** Stores an answer that a customer gave a team member aloud. */
export async function addReferralAnswer(scope) {
  const { customerId, referrerCustomerId, referrerText } = scope.input;
  const [customer, referrer] = await Promise.all([
    requireCustomer(scope, customerId),
    referrerCustomerId ? requireCustomer(scope, referrerCustomerId) : null,
  ]);
  const answer = await recordReferralAnswer(scope, { customer, referrer, referrerText });
  return { referrerCustomerId: answer.referrerCustomerId };
}
