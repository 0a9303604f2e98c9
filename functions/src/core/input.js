import { normalizeContact, normalizeEmail, normalizePhone } from "../contracts/contacts.js";
import { createFieldRefusal } from "./refusals.js";

const FALLBACK_MESSAGE = "Something here doesn’t look right. Check it and try again.";

function requireParsedData({ success, data, error }) {
  if (success) return data;
  const [issue] = error.issues;
  throw createFieldRefusal(issue.path.join("."), issue.message);
}

/**
 * Returns `input` parsed by the zod `schema`, or throws a refusal that names the first bad field.
 * Users see the refusal, so a rule without its own message gets `FALLBACK_MESSAGE`.
 */
export function parseInput(schema, input) {
  return requireParsedData(schema.safeParse(input, { error: () => FALLBACK_MESSAGE }));
}

/** Like `parseInput`, but keeps zod's technical messages, for the operator and the webhook. */
export function parseOperatorInput(schema, input) {
  return requireParsedData(schema.safeParse(input));
}

function requireNormalizedValue(value, fieldName, message) {
  if (value === null) throw createFieldRefusal(fieldName, message);
  return value;
}

/** Returns `text` in E.164. Null stays null. */
export function parsePhone(text, countryCode, fieldName = "phone") {
  if (text === null) return null;
  const message = "Enter the full phone number, with its area code.";
  return requireNormalizedValue(normalizePhone(text, countryCode), fieldName, message);
}

/** Returns the normalized address in `text`. Null stays null. */
export function parseEmail(text, fieldName = "email") {
  if (text === null) return null;
  const message = "Enter an email like name@example.com.";
  return requireNormalizedValue(normalizeEmail(text), fieldName, message);
}

export function parseContact(text, countryCode, fieldName = "contact") {
  const message = "Enter an email like name@example.com, or a mobile number with its area code.";
  return requireNormalizedValue(normalizeContact(text, countryCode), fieldName, message);
}
