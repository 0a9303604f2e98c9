import { Filter } from "firebase-admin/firestore";
import { getContacts, getContactType } from "../contracts/contacts.js";
import { foldText } from "../contracts/text.js";
import { getCollection } from "../core/records.js";
import { lookUpRecords } from "../recordIndex/lookups.js";
import { loadContactStates } from "./contactStates.js";
import { createCustomerRecord } from "./customerRecords.js";

// A `person` is `{ name, phone?, email? }` with at least one normalized contact. A contact alone
// identifies nobody, since families share numbers.

/** Selects the customers with the full name and one of the contacts of `person`. */
function buildMatchLookup(scope, person, refineQuery) {
  const nameKey = foldText(person.name);
  const contacts = getContacts(person);
  const contactFilters = contacts.map((contact) =>
    Filter.where(getContactType(contact), "==", contact),
  );
  const query = getCollection(scope, "customers")
    .where("nameKey", "==", nameKey)
    .where(Filter.or(...contactFilters));
  return { collectionName: "customers", keys: [{ nameKey }], contacts, query: refineQuery(query) };
}

export async function findMatchingCustomer(scope, person) {
  const lookup = buildMatchLookup(scope, person, (query) => query.limit(1));
  const [customer] = await lookUpRecords(scope, lookup);
  return customer ?? null;
}

/** Returns the only match that no user is linked to, or null if there are none or several. */
export async function findUnlinkedMatch(scope, person, preloadCustomerRecords) {
  const lookup = buildMatchLookup(scope, person, (query) =>
    query.where("consumerUserId", "==", null).limit(2),
  );
  const customers = await lookUpRecords(scope, lookup, preloadCustomerRecords);
  return customers.length === 1 && customers[0].consumerUserId === null ? customers[0] : null;
}

/** Creates a customer who keeps an earlier opt-out of their contacts. */
export async function createCustomerForPerson(scope, { name, phone, email }, overrides) {
  const contactStates = await loadContactStates(scope, { phone, email });
  const optedOut = contactStates.some((state) => state.optedOut);
  return createCustomerRecord(scope, { name, phone, email, optedOut, ...overrides });
}
