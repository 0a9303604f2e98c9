import { sendOneTimeCode, verifyOneTimeCode } from "../auth/oneTimeCodes.js";
import { getContacts, getContactType } from "../contracts/contacts.js";
import { getDocuments } from "../core/documents.js";
import { parseContact } from "../core/input.js";
import { createFieldRefusal, createNotFoundRefusal } from "../core/refusals.js";
import { getUserContactReference, getUserReference } from "../users/userRecords.js";

const CONTACT_NOUNS = { email: "email", phone: "mobile number" };

function getPurpose(user) {
  return `addContact:${user.id}`;
}

function requireUnsetContactType(user, contact) {
  const contactType = getContactType(contact);
  if (user[contactType]) {
    const message = `Your account already has its ${CONTACT_NOUNS[contactType]}.`;
    throw createFieldRefusal("contact", message, "contact_type_exists");
  }
}

/** Sends a code also to another user's contact, so the reply does not reveal who has an account. */
export async function requestContactCode({ services, input, user, clientAddress }) {
  const contact = parseContact(input.contact, input.countryCode);
  requireUnsetContactType(user, contact);
  await sendOneTimeCode(services, {
    contact,
    purpose: getPurpose(user),
    clientAddress,
    actionText: `add this ${CONTACT_NOUNS[getContactType(contact)]} to your account`,
  });
}

async function assignContact(scope, userId, contact) {
  const userReference = getUserReference(scope, userId);
  const contactReference = getUserContactReference(scope, contact);
  const [user, userContact] = await getDocuments(scope, [userReference, contactReference]);
  if (!user) throw createNotFoundRefusal("This account was deleted.");
  requireUnsetContactType(user, contact);
  const contactType = getContactType(contact);
  if (userContact) {
    const message = `This ${CONTACT_NOUNS[contactType]} already signs in to another Sentby account.`;
    throw createFieldRefusal("contact", message, "contact_taken");
  }
  scope.transaction.create(contactReference, { userId });
  scope.transaction.update(userReference, { [contactType]: contact });
}

export async function addContact({ services, input, user }) {
  const contact = parseContact(input.contact, input.countryCode);
  // A retry of a call that succeeded finds the contact added and its code used.
  if (getContacts(user).includes(contact)) return;
  const attempt = { contact, purpose: getPurpose(user), code: input.code };
  await verifyOneTimeCode(services, attempt, (scope) => assignContact(scope, user.id, contact));
}
