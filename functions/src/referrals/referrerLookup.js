import { normalizeContact } from "../contracts/contacts.js";
import { foldText } from "../contracts/text.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { lookUpRecords } from "../recordIndex/lookups.js";

// A lookup key is the value of a customer's `nameKey`, `phone` or `email` that a text spells out.

/** Returns null for text without letters or digits. */
export function getLookupKey(text, countryCode) {
  return normalizeContact(text, countryCode) ?? (foldText(text) || null);
}

function getLookupFieldName(lookupKey) {
  if (lookupKey.includes("@")) return "email";
  return lookupKey.startsWith("+") ? "phone" : "nameKey";
}

/** Returns at most three customers with `lookupKey`. The record index lists only names. */
export function findCustomersByLookupKey(scope, lookupKey, preloadCustomerRecords) {
  const fieldName = getLookupFieldName(lookupKey);
  const query = getCollection(scope, "customers").where(fieldName, "==", lookupKey).limit(3);
  if (fieldName !== "nameKey") return queryDocuments(scope, query);
  const lookup = { collectionName: "customers", keys: [{ nameKey: lookupKey }], query };
  return lookUpRecords(scope, lookup, preloadCustomerRecords);
}

/** Returns at most two customers with `lookupKey` other than `excludedCustomerId`. */
export async function findOtherCustomers(scope, lookupKey, excludedCustomerId) {
  const customers = await findCustomersByLookupKey(scope, lookupKey);
  return customers.filter(({ id }) => id !== excludedCustomerId).slice(0, 2);
}
