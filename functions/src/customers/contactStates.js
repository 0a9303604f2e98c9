import { getContacts } from "../contracts/contacts.js";
import { createKeyedHash } from "../core/crypto.js";
import { getDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";

// A contact state, `{ optedOut?, cooldownEndsAt?, hasUnrequestedReview? }`, follows a phone number
// or email across duplicate, merged and erased customers. Its id is a keyed hash, so it holds no
// personal data.

export function getContactStateReference(scope, contact) {
  const id = createKeyedHash(scope.services, "contactState", scope.business.id, contact);
  return getCollection(scope, "contactStates").doc(id);
}

export function preloadContactStates(scope, person) {
  const references = getContacts(person).map((contact) => getContactStateReference(scope, contact));
  scope.transaction.preload(...references);
}

/** Returns `{ id, contact, optedOut?, cooldownEndsAt? }` for each contact of `person`. */
export async function loadContactStates(scope, person) {
  const contacts = getContacts(person);
  const references = contacts.map((contact) => getContactStateReference(scope, contact));
  const states = await getDocuments(scope, references);
  return contacts.map((contact, index) => ({
    ...states[index],
    id: references[index].id,
    contact,
  }));
}

export function optOutContacts(scope, contacts) {
  for (const contact of contacts) {
    const reference = getContactStateReference(scope, contact);
    scope.transaction.set(reference, { optedOut: true }, { merge: true });
  }
}
