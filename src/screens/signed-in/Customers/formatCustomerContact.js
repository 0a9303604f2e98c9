import { formatContact, getContacts } from "sentby-functions/contracts/contacts.js";

/** Returns the phone number, else the email, for the second line of a row. */
export function formatCustomerContact(customer, countryCode) {
  const [contact] = getContacts(customer);
  return contact ? formatContact(contact, countryCode) : "No phone or email";
}
