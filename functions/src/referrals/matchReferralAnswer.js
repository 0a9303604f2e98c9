import { findRecord, requireRecord } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";
import { requireCustomer } from "../customers/customerRecords.js";
import { checkNotSelfReferral } from "./answerFields.js";
import { processAnswerPages } from "./processAnswerPages.js";
import { creditAnswers, uncreditAnswers } from "./replaceAnswers.js";

/** Credits the unmatched answers that have `filters` to a customer, except that customer's own. */
export function matchAnswers(scope, filters, referrerCustomerId) {
  const unmatchedFilters = { ...filters, referrerCustomerId: null };
  return processAnswerPages(scope, unmatchedFilters, async (pageScope, answers) => {
    const referrer = await requireCustomer(pageScope, referrerCustomerId);
    const otherAnswers = answers.filter(({ customerId }) => customerId !== referrer.id);
    await creditAnswers(pageScope, otherAnswers, referrer);
    return otherAnswers.length;
  });
}

async function matchOneAnswer(scope) {
  const { customerId, referrerCustomerId } = scope.input;
  const [answer, referrer] = await Promise.all([
    requireRecord(scope, "referralAnswers", customerId),
    requireCustomer(scope, referrerCustomerId),
  ]);
  checkNotSelfReferral(customerId, referrer);
  await creditAnswers(scope, [answer], referrer);
  return 1;
}

function matchSameTextAnswers(scope, textKey) {
  return matchAnswers(scope, { textKey }, scope.input.referrerCustomerId);
}

async function unmatchAnswers(scope, answers) {
  await uncreditAnswers(scope, answers);
  return answers.length;
}

async function unmatchOneAnswer(scope) {
  const { customerId, referrerCustomerId } = scope.input;
  const answer = await findRecord(scope, "referralAnswers", customerId);
  return unmatchAnswers(scope, answer?.referrerCustomerId === referrerCustomerId ? [answer] : []);
}

function unmatchSameTextAnswers(scope, textKey) {
  const { referrerCustomerId } = scope.input;
  return processAnswerPages(scope, { textKey, referrerCustomerId }, unmatchAnswers);
}

/** With `includeSameText` the mode is "bulk", so `scope` has no transaction. */
async function changeAnswers(scope, changeOneAnswer, changeSameTextAnswers) {
  const { customerId, includeSameText } = scope.input;
  if (!includeSameText) return changeOneAnswer(scope);
  const { textKey } = await requireRecord(scope, "referralAnswers", customerId);
  return textKey ? changeSameTextAnswers(scope, textKey) : runTransaction(scope, changeOneAnswer);
}

export async function matchReferralAnswer(scope) {
  return { answerCount: await changeAnswers(scope, matchOneAnswer, matchSameTextAnswers) };
}

/** Changes only answers that still name `referrerCustomerId`, so a repeated call changes nothing. */
export async function unmatchReferralAnswer(scope) {
  return { answerCount: await changeAnswers(scope, unmatchOneAnswer, unmatchSameTextAnswers) };
}
