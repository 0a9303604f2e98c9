import { randomInt } from "node:crypto";
import { union } from "es-toolkit";
import { REDEMPTION_CODE_ALPHABET, REDEMPTION_CODE_LENGTH } from "../contracts/redemptionCodes.js";
import { createRecord, findRecord, isNewRecord, updateRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { requireObtainableDeal } from "./dealAvailability.js";
import { storeDealSave } from "./dealSaves.js";
import { createContactKeys, findHeldRedemption, isCodePending } from "./redemptionQueries.js";

export function createRandomCode() {
  const pickCharacter = () => REDEMPTION_CODE_ALPHABET[randomInt(REDEMPTION_CODE_ALPHABET.length)];
  return Array.from({ length: REDEMPTION_CODE_LENGTH }, pickCharacter).join("");
}

/** Returns a code that no pending redemption of the business has. */
export async function createUnusedCode(scope, createCode = createRandomCode) {
  const code = createCode();
  return (await isCodePending(scope, code)) ? createUnusedCode(scope, createCode) : code;
}

export function createRedemptionRecord(scope, { deal, customer, contactKeys, code }) {
  return createRecord(scope, "redemptions", {
    contentId: deal.id,
    contentTitle: deal.title,
    customerId: customer.id,
    customerName: customer.name,
    contactKeys,
    code,
    status: "pending",
    confirmedBy: null,
    confirmedByName: null,
    declineReason: null,
    decidedAt: null,
    createdAt: scope.now,
  });
}

/**
 * Saves the deal for `customer` and returns their pending redemption, creating it with `code`, a
 * result of `createUnusedCode`, if they have none. `contacts` are the normalized contacts that the
 * person has proved.
 */
export async function issueRedemption(scope, { contentId, customer, contacts, code }) {
  const customerId = isNewRecord(scope, "customers", customer.id) ? null : customer.id;
  const contactKeys = createContactKeys(scope, contentId, contacts);
  const holder = { contentId, customerId, contactKeys };
  const [deal, confirmedRedemption, pendingRedemption] = await Promise.all([
    findRecord(scope, "content", contentId),
    findHeldRedemption(scope, "confirmed", holder),
    findHeldRedemption(scope, "pending", holder),
  ]);
  if (confirmedRedemption) {
    throw createRefusal(
      "already_redeemed",
      "You’ve already used this deal. It’s one per customer.",
    );
  }
  requireObtainableDeal(scope, deal);
  if (pendingRedemption) {
    return updateRecord(scope, "redemptions", pendingRedemption, {
      contactKeys: union(pendingRedemption.contactKeys, contactKeys),
    });
  }

  await storeDealSave(scope, deal, customer);
  return createRedemptionRecord(scope, { deal, customer, contactKeys, code });
}
