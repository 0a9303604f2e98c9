import { Filter } from "firebase-admin/firestore";
import { createKeyedHash } from "../core/crypto.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { preloadIndexDocuments } from "../recordIndex/indexDocuments.js";
import { lookUpRecords } from "../recordIndex/lookups.js";

// A `holder` is `{ contentId, customerId?, contactKeys }`: a deal's customer, and anyone who proves
// one of the same contacts under any name. `contactKeys` are keyed hashes of those contacts, so they
// hold no personal data.

export function createContactKeys({ services }, contentId, contacts) {
  return contacts.map((contact) => createKeyedHash(services, "redemption", contentId, contact));
}

/** Needs no limit: a holder has one such redemption, or one per merged duplicate. */
function buildHeldQuery(scope, { contentId, customerId, contactKeys }) {
  const holderFilters = [Filter.where("contactKeys", "array-contains-any", contactKeys)];
  if (customerId) holderFilters.push(Filter.where("customerId", "==", customerId));
  return getCollection(scope, "redemptions")
    .where("contentId", "==", contentId)
    .where("status", "in", ["confirmed", "pending"])
    .where(Filter.or(...holderFilters));
}

function listHolderKeys({ contentId, customerId, contactKeys }) {
  const keys = contactKeys.map((contactKey) => ({ contactKey }));
  return customerId ? [...keys, { contentId, customerId }] : keys;
}

export function preloadHeldRedemptions(scope, holder) {
  preloadIndexDocuments(scope, ...listHolderKeys(holder));
}

/** Returns a redemption of `holder` in `status`, which is "confirmed" or "pending", or null. */
export async function findHeldRedemption(scope, status, holder) {
  const redemptions = await lookUpRecords(scope, {
    collectionName: "redemptions",
    keys: listHolderKeys(holder),
    query: buildHeldQuery(scope, holder),
  });
  return redemptions.find((redemption) => redemption.status === status) ?? null;
}

/** A code is not issued again while it is pending, so a pending redemption is always the newest. */
function buildNewestByCodeQuery(scope, code) {
  return getCollection(scope, "redemptions")
    .where("code", "==", code)
    .orderBy("createdAt", "desc")
    .limit(1);
}

export async function findNewestRedemptionByCode(scope, code) {
  const [redemption] = await queryDocuments(scope, buildNewestByCodeQuery(scope, code));
  return redemption ?? null;
}

export async function isCodePending(scope, code) {
  const [redemption] = await lookUpRecords(scope, {
    collectionName: "redemptions",
    keys: [{ code }],
    query: buildNewestByCodeQuery(scope, code),
  });
  return redemption?.status === "pending";
}
