import { noop } from "es-toolkit";
import { getMonthKey } from "../contracts/formatting.js";
import { recordActivity } from "../core/activity.js";
import { createRecord, findRecord, isNewRecord, preloadRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import {
  buildReferrerFields,
  buildTextFields,
  checkNotSelfReferral,
  getActivityDetails,
} from "./answerFields.js";
import { findCustomersByLookupKey, findOtherCustomers } from "./referrerLookup.js";
import { updateTallies } from "./referrerTallies.js";

export async function hasReferralAnswer(scope, customerId) {
  if (isNewRecord(scope, "customers", customerId)) return false;
  return (await findRecord(scope, "referralAnswers", customerId)) !== null;
}

async function findUniqueReferrer(scope, lookupKey, customer) {
  if (lookupKey === null) return null;
  const candidates = await findOtherCustomers(scope, lookupKey, customer.id);
  return candidates.length === 1 ? candidates[0] : null;
}

/** Starts the reads that `recordReferralAnswer` makes for `referrerText`, whoever the customer is. */
export function preloadReferrerText(scope, referrerText) {
  const { textKey, lookupKey } = buildTextFields(scope, referrerText);
  preloadRecord(scope, "referrers", textKey);
  if (lookupKey === null) return;
  const preloadTally = (customerId) => preloadRecord(scope, "referrers", customerId);
  // `recordReferralAnswer` repeats the lookup, and reports any failure.
  findCustomersByLookupKey(scope, lookupKey, preloadTally).catch(noop);
}

/** Stores an answer and adds it to Home's updates. The caller counts it with `updateTallies`. */
export function createAnswerRecord(scope, { customer, textFields, referrer, ...overrides }) {
  const fields = { ...textFields, ...buildReferrerFields(textFields, referrer) };
  const activity = recordActivity(scope, {
    kind: "referral",
    refId: customer.id,
    customer,
    ...getActivityDetails(fields),
  });
  return createRecord(scope, "referralAnswers", {
    id: customer.id,
    customerId: customer.id,
    customerName: customer.name,
    ...fields,
    activityId: activity.id,
    answeredAt: scope.now,
    isRecent: true,
    monthKey: getMonthKey(scope.now, scope.business.timeZone),
    ...overrides,
  });
}

/**
 * Stores who sent `customer` and returns the answer. Pass either the `referrer` customer or a
 * non-blank `referrerText`, which is linked if it is the full name, phone or email of exactly one
 * other customer. Throws a `referral_already_answered` refusal for a second answer.
 */
export async function recordReferralAnswer(scope, { customer, referrer, referrerText = null }) {
  checkNotSelfReferral(customer.id, referrer);
  if (await hasReferralAnswer(scope, customer.id)) {
    throw createRefusal("referral_already_answered", "“Who sent you?” was already answered.");
  }
  const textFields = buildTextFields(scope, referrerText);
  const linkedReferrer =
    referrer ?? (await findUniqueReferrer(scope, textFields.lookupKey, customer));
  const answer = createAnswerRecord(scope, { customer, textFields, referrer: linkedReferrer });
  await updateTallies(scope, { addedAnswers: [answer], referrer: linkedReferrer });
  return answer;
}
