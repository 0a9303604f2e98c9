import { formatContact, getContacts } from "sentby-functions/contracts/contacts.js";

const NO_CONTACT_TEXT = "No phone or email";

export const MISSING_CUSTOMER_STATE = {
  icon: "person-outline",
  title: "This customer is no longer on file",
};

function listFormattedContacts(customer, countryCode) {
  return getContacts(customer).map((contact) => formatContact(contact, countryCode));
}

/** Returns the phone number, else the email, for the second line of a row. */
export function formatCustomerContact(customer, countryCode) {
  return listFormattedContacts(customer, countryCode)[0] ?? NO_CONTACT_TEXT;
}

/** "(503) 555-0118 · maria@example.com" */
export function formatAllContacts(customer, countryCode) {
  return listFormattedContacts(customer, countryCode).join(" · ") || NO_CONTACT_TEXT;
}
