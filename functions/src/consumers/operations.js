import { getContacts } from "../contracts/contacts.js";
import { findRecord } from "../core/records.js";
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
  const deal = await findRecord(scope, "content", scope.input.contentId);
  requireObtainableDeal(scope, deal);
  await storeDealSave(scope, deal, await linkConsumer(scope));
}

async function requestRedemption(scope) {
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
