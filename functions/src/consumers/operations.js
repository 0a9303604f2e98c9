import { mapValues } from "es-toolkit";
import { getContacts } from "../contracts/contacts.js";
import { findRecord } from "../core/records.js";
import { requireObtainableDeal } from "../redemptions/dealAvailability.js";
import { storeDealSave } from "../redemptions/dealSaves.js";
import {
  createUnusedCode,
  issueRedemption,
  preloadRedemptionQueries,
} from "../redemptions/issueRedemption.js";
import { preloadReferrerText, recordReferralAnswer } from "../referrals/recordReferralAnswer.js";
import { leaveReview } from "./leaveReview.js";
import { findLinkedCustomerId, linkConsumer, preloadConsumerLink } from "./linkConsumer.js";

/** Returns nothing, since whether the text matched a customer would reveal who is one. */
async function answerReferralQuestion(scope) {
  const { referrerText } = scope.input;
  preloadReferrerText(scope, referrerText);
  await recordReferralAnswer(scope, { customer: await linkConsumer(scope), referrerText });
}

async function saveDeal(scope) {
  const deal = await findRecord(scope, "content", scope.input.contentId);
  requireObtainableDeal(scope, deal);
  await storeDealSave(scope, deal, await linkConsumer(scope));
}

async function requestRedemption(scope) {
  const claim = { contentId: scope.input.contentId, contacts: getContacts(scope.user) };
  preloadRedemptionQueries(scope, { ...claim, customerId: await findLinkedCustomerId(scope) });
  const [customer, code] = await Promise.all([linkConsumer(scope), createUnusedCode(scope)]);
  const redemption = await issueRedemption(scope, { ...claim, customer, code });
  return { redemptionId: redemption.id, code: redemption.code };
}

export const consumerHandlers = {
  leaveReview,
  answerReferralQuestion,
  saveDeal,
  requestRedemption,
};

export const consumerPreloaders = mapValues(consumerHandlers, () => preloadConsumerLink);
