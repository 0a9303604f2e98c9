import { Filter } from "firebase-admin/firestore";
import { getContacts, getContactType } from "../contracts/contacts.js";
import { foldText } from "../contracts/text.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { loadContactStates } from "./contactStates.js";
import { createCustomerRecord } from "./customerRecords.js";

// A `person` is `{ name, phone?, email? }` with at least one normalized contact. A contact alone
// identifies nobody, since families share numbers.

/** Returns the query for customers with the full name and one of the contacts of `person`. */
export function buildMatchQuery(scope, person) {
  const contactFilters = getContacts(person).map((contact) =>
    Filter.where(getContactType(contact), "==", contact),
  );
  return getCollection(scope, "customers")
    .where("nameKey", "==", foldText(person.name))
    .where(Filter.or(...contactFilters));
}

export async function findMatchingCustomer(scope, person) {
  const [customer] = await queryDocuments(scope, buildMatchQuery(scope, person).limit(1));
  return customer ?? null;
}

/** Creates a customer who keeps an earlier opt-out of their contacts. */
export async function createCustomerForPerson(scope, { name, phone, email }, overrides) {
  const contactStates = await loadContactStates(scope, { phone, email });
  const optedOut = contactStates.some((state) => state.optedOut);
  return createCustomerRecord(scope, { name, phone, email, optedOut, ...overrides });
}
