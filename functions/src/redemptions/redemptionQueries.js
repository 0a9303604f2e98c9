import { Filter } from "firebase-admin/firestore";
import { createKeyedHash } from "../core/crypto.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";

// A redemption's holder is its customer and anyone who proves one of the same contacts, under any
// name. `contactKeys` are keyed hashes of those contacts, so they hold no personal data.

export function createContactKeys({ services }, contentId, contacts) {
  return contacts.map((contact) => createKeyedHash(services, "redemption", contentId, contact));
}

async function findFirstMatch(scope, query) {
  const [redemption] = await queryDocuments(scope, query.limit(1));
  return redemption ?? null;
}

/** Returns a redemption of the deal in `status` with `customerId` or one of `contactKeys`, or null. */
export function findHeldRedemption(scope, status, { contentId, customerId = null, contactKeys }) {
  const holderFilter = Filter.or(
    Filter.where("customerId", "==", customerId),
    Filter.where("contactKeys", "array-contains-any", contactKeys),
  );
  const query = getCollection(scope, "redemptions")
    .where("contentId", "==", contentId)
    .where("status", "==", status)
    .where(holderFilter);
  return findFirstMatch(scope, query);
}

/** A code is not issued again while it is pending, so a pending redemption is always the newest. */
export function findNewestRedemptionByCode(scope, code) {
  const query = getCollection(scope, "redemptions")
    .where("code", "==", code)
    .orderBy("createdAt", "desc");
  return findFirstMatch(scope, query);
}
