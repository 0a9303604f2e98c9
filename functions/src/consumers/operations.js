import { getContacts } from "../contracts/contacts.js";
import { foldText } from "../contracts/text.js";
import { findRecord, preloadRecord } from "../core/records.js";
import { preloadIndexDocuments } from "../recordIndex/indexDocuments.js";
import { requireObtainableDeal } from "../redemptions/dealAvailability.js";
import { preloadDealSave, storeDealSave } from "../redemptions/dealSaves.js";
import { createUnusedCode, issueRedemption } from "../redemptions/issueRedemption.js";
import { createContactKeys, preloadHeldRedemptions } from "../redemptions/redemptionQueries.js";
import { preloadReferrerText, recordReferralAnswer } from "../referrals/recordReferralAnswer.js";
import { leaveReview } from "./leaveReview.js";
import { linkConsumer, preloadConsumerLink } from "./linkConsumer.js";

function preloadReferralQuestion(scope) {
  preloadConsumerLink(scope);
  preloadIndexDocuments(scope, { nameKey: foldText(scope.input.referrerText) });
}

/** Returns nothing, since whether the text matched a customer would reveal who is one. */
async function answerReferralQuestion(scope) {
  const { referrerText } = scope.input;
  preloadReferrerText(scope, referrerText);
  const customer = await linkConsumer(scope, (customerId) =>
    preloadRecord(scope, "referralAnswers", customerId),
  );
  await recordReferralAnswer(scope, { customer, referrerText });
}

/** The preloaded index document lists the customer's redemptions of the deal too. */
function linkDealConsumer(scope) {
  const { contentId } = scope.input;
  return linkConsumer(scope, (customerId) => preloadDealSave(scope, { contentId, customerId }));
}

async function saveDeal(scope) {
  const deal = await findRecord(scope, "content", scope.input.contentId);
  requireObtainableDeal(scope, deal);
  await storeDealSave(scope, deal, await linkDealConsumer(scope));
}

async function requestRedemption(scope) {
  const { contentId } = scope.input;
  const contacts = getContacts(scope.user);
  preloadHeldRedemptions(scope, { contactKeys: createContactKeys(scope, contentId, contacts) });
  const [customer, code] = await Promise.all([linkDealConsumer(scope), createUnusedCode(scope)]);
  const redemption = await issueRedemption(scope, { contentId, contacts, customer, code });
  return { redemptionId: redemption.id, code: redemption.code };
}

export const consumerHandlers = {
  leaveReview,
  answerReferralQuestion,
  saveDeal,
  requestRedemption,
};

export const consumerPreloaders = {
  leaveReview: preloadConsumerLink,
  answerReferralQuestion: preloadReferralQuestion,
  saveDeal: preloadConsumerLink,
  requestRedemption: preloadConsumerLink,
};
