import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";

export const DEFAULT_COUNTRY_CODE = "US";

const emailAddressSchema = z.email().max(254);

function cleanContactText(text) {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
}

/** Returns the lower-cased address in `text` (also "Name <address>" and "mailto:"), or null. */
export function normalizeEmail(text) {
  const address = cleanContactText(text)
    .toLowerCase()
    .replace(/^[^<]*<([^<>]*)>$/, "$1")
    .replace(/^mailto:|[.,;]$/g, "")
    .trim();
  return emailAddressSchema.safeParse(address).success ? address : null;
}

/** Returns `text` in E.164, or null. `countryCode` applies to numbers without a calling code. */
export function normalizePhone(text, countryCode = DEFAULT_COUNTRY_CODE) {
  const phoneNumber = parsePhoneNumberFromString(cleanContactText(text), countryCode);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Returns "email" or "phone": the name of the user and customer field that holds `contact`. */
export function getContactType(contact) {
  return contact.includes("@") ? "email" : "phone";
}

export function normalizeContact(text, countryCode) {
  return getContactType(cleanContactText(text)) === "email"
    ? normalizeEmail(text)
    : normalizePhone(text, countryCode);
}

export function formatPhone(phone, countryCode = DEFAULT_COUNTRY_CODE) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber.country === countryCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

export function formatContact(contact, countryCode) {
  return getContactType(contact) === "email" ? contact : formatPhone(contact, countryCode);
}

/** Returns the normalized contacts of a user or customer. */
export function getContacts({ phone, email }) {
  return [phone, email].filter(Boolean);
}
