import { normalizeContact } from "../contracts/contacts.js";
import { foldText } from "../contracts/text.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";

// A lookup key is the value of a customer's `nameKey`, `phone` or `email` that a text spells out.

/** Returns null for text without letters or digits. */
export function getLookupKey(text, countryCode) {
  return normalizeContact(text, countryCode) ?? (foldText(text) || null);
}

function getLookupFieldName(lookupKey) {
  if (lookupKey.includes("@")) return "email";
  return lookupKey.startsWith("+") ? "phone" : "nameKey";
}

export function buildLookupQuery(scope, lookupKey) {
  return getCollection(scope, "customers")
    .where(getLookupFieldName(lookupKey), "==", lookupKey)
    .limit(3);
}

/** Returns at most two customers with `lookupKey` other than `excludedCustomerId`. */
export async function findOtherCustomers(scope, lookupKey, excludedCustomerId) {
  const customers = await queryDocuments(scope, buildLookupQuery(scope, lookupKey));
  return customers.filter(({ id }) => id !== excludedCustomerId).slice(0, 2);
}
