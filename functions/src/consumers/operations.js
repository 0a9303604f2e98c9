import { getContacts } from "../contracts/contacts.js";
import { findRecord, preloadRecord } from "../core/records.js";
import { requireObtainableDeal } from "../redemptions/dealAvailability.js";
import { storeDealSave } from "../redemptions/dealSaves.js";
import { issueRedemption } from "../redemptions/issueRedemption.js";
import { recordReferralAnswer } from "../referrals/recordReferralAnswer.js";
import { leaveReview } from "./leaveReview.js";
import { linkConsumer } from "./linkConsumer.js";

/** Returns nothing, since whether the text matched a customer would reveal who is one. */
async function answerReferralQuestion(scope) {
  const customer = await linkConsumer(scope);
  await recordReferralAnswer(scope, { customer, referrerText: scope.input.referrerText });
}

async function saveDeal(scope) {
  const [deal, customer] = await Promise.all([
    findRecord(scope, "content", scope.input.contentId),
    linkConsumer(scope),
  ]);
  requireObtainableDeal(scope, deal);
  await storeDealSave(scope, deal, customer);
}

async function requestRedemption(scope) {
  preloadRecord(scope, "content", scope.input.contentId);
  const { id, code } = await issueRedemption(scope, {
    contentId: scope.input.contentId,
    customer: await linkConsumer(scope),
    contacts: getContacts(scope.user),
  });
  return { redemptionId: id, code };
}

export const consumerHandlers = {
  leaveReview,
  answerReferralQuestion,
  saveDeal,
  requestRedemption,
};
