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

/** Returns the key of the other answers that the operation also applies to, or null. */
async function findSameTextKey(scope) {
  const { customerId, includeSameText } = scope.input;
  if (!includeSameText) return null;
  return (await requireRecord(scope, "referralAnswers", customerId)).textKey;
}

export async function matchReferralAnswer(scope) {
  const { customerId, referrerCustomerId } = scope.input;
  const textKey = await findSameTextKey(scope);
  if (textKey) return { answerCount: await matchAnswers(scope, { textKey }, referrerCustomerId) };

  return runTransaction(scope, async (answerScope) => {
    const [answer, referrer] = await Promise.all([
      requireRecord(answerScope, "referralAnswers", customerId),
      requireCustomer(answerScope, referrerCustomerId),
    ]);
    checkNotSelfReferral(customerId, referrer);
    await creditAnswers(answerScope, [answer], referrer);
    return { answerCount: 1 };
  });
}

/** Changes only answers that still name `referrerCustomerId`, so a repeated call changes nothing. */
export async function unmatchReferralAnswer(scope) {
  const { customerId, referrerCustomerId } = scope.input;
  async function unmatchPage(pageScope, answers) {
    await uncreditAnswers(pageScope, answers);
    return answers.length;
  }

  const textKey = await findSameTextKey(scope);
  if (textKey) {
    const filters = { textKey, referrerCustomerId };
    return { answerCount: await processAnswerPages(scope, filters, unmatchPage) };
  }
  return runTransaction(scope, async (answerScope) => {
    const answer = await findRecord(answerScope, "referralAnswers", customerId);
    const answers = answer?.referrerCustomerId === referrerCustomerId ? [answer] : [];
    return { answerCount: await unmatchPage(answerScope, answers) };
  });
}
