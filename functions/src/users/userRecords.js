import { getContactType } from "../contracts/contacts.js";
import { DEFAULT_NOTIFICATION_SETTINGS } from "../contracts/notificationSettings.js";
import { getDocument } from "../core/documents.js";

export function getUserReference({ services }, userId) {
  return services.firestore.collection("users").doc(userId);
}

/** The document that assigns a verified, normalized `contact` to one user: `{ userId }`. */
export function getUserContactReference({ services }, contact) {
  return services.firestore.collection("userContacts").doc(encodeURIComponent(contact));
}

/** Returns the id of the user who owns the verified `contact`, creating the user if none does. */
export async function findOrCreateUser(scope, contact) {
  const { services, transaction, now } = scope;
  const contactReference = getUserContactReference(scope, contact);
  const userContact = await getDocument(scope, contactReference);
  if (userContact) return userContact.userId;

  const userReference = services.firestore.collection("users").doc();
  transaction.create(contactReference, { userId: userReference.id });
  transaction.create(userReference, {
    authUid: userReference.id,
    displayName: "",
    email: null,
    phone: null,
    [getContactType(contact)]: contact,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    createdAt: now,
  });
  return userReference.id;
}
