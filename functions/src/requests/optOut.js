import { getContacts, getContactType } from "../contracts/contacts.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection, updateRecord } from "../core/records.js";
import { optOutContacts } from "../customers/contactStates.js";

/**
 * Opts out `contact` and every customer who has it. Those customers' other contacts are opted out
 * too, so that a record created later cannot reach the same person on the other channel.
 */
export async function optOutContact(scope, contact) {
  const query = getCollection(scope, "customers").where(getContactType(contact), "==", contact);
  const customers = await queryDocuments(scope, query);
  customers.forEach((customer) => updateRecord(scope, "customers", customer, { optedOut: true }));
  optOutContacts(scope, new Set([contact, ...customers.flatMap(getContacts)]));
}
