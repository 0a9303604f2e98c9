import { truncate } from "es-toolkit/compat";
import { normalizeEmail, normalizePhone } from "../contracts/contacts.js";
import { MAX_CONTACT_LENGTH, MAX_NAME_LENGTH } from "../contracts/limits.js";
import { cleanSingleLineText, foldText } from "../contracts/text.js";

// One cell can hold several values: "a ::: b", "a; b" or "Phone: a Mobile: b".
const VALUE_SEPARATOR = /:::|[;,|\n]|\s(?:\/|or)\s|(?=\b(?:phone|mobile|cell|fax|work|home)\s*:)/i;
const MOBILE_LABEL = /mobile|cell/i;
const FAX_LABEL = /fax/i;
const OPT_OUT_VALUE = /^(true|yes|y|1|x|unsubscribed|opted out)$/i;
const PLACEHOLDER_VALUE = /^(-+|n\/?a|#n\/a|none|null|unknown)$/i;
const TOTAL_LABEL = /^(grand )?totals?:?$/i;

/** Returns `{ text, label }` for each non-empty cell whose column holds one of `fields`. */
function listCells({ cells }, columns, fields) {
  return columns
    .filter(({ field }) => fields.includes(field))
    .map(({ index, labelIndex, field }) => ({
      text: cells[index] ?? "",
      label: `${field} ${cells[labelIndex] ?? ""}`,
    }))
    .filter(({ text }) => text !== "" && !PLACEHOLDER_VALUE.test(text));
}

/** Undoes a spreadsheet's number format: "5,035,550,101", "5035550101.0" or "5.035550101E+09". */
function removeNumberFormat(text) {
  if (/^\d{1,3}(,\d{3})+$|^\d+\.0$/.test(text)) return text.replace(/,|\.0$/g, "");
  const [, integerDigit, fraction, exponent] = text.match(/^(\d)\.(\d+)e\+?(\d+)$/i) ?? [];
  // With fewer digits than the exponent, the spreadsheet has rounded the number.
  return fraction?.length === Number(exponent) ? integerDigit + fraction : text;
}

function splitValues(cells) {
  return cells.flatMap(({ text, label }) =>
    removeNumberFormat(text.slice(0, MAX_CONTACT_LENGTH))
      .split(VALUE_SEPARATOR)
      .map((value) => ({ text: value, label: `${label} ${value}` })),
  );
}

function parseName(row, columns) {
  const getText = (field) => cleanSingleLineText(listCells(row, columns, [field])[0]?.text ?? "");
  const personName = `${getText("firstName")} ${getText("lastName")}`.trim();
  return getText("name") || personName || getText("company");
}

/** A mobile number wins over other numbers. */
function parsePhone(phoneCells, countryCode) {
  const numbers = splitValues(phoneCells)
    .filter(({ label }) => !FAX_LABEL.test(label))
    .map(({ text, label }) => ({
      phone: normalizePhone(text, countryCode),
      isMobile: MOBILE_LABEL.test(label),
    }))
    .filter(({ phone }) => phone);
  return (numbers.find(({ isMobile }) => isMobile) ?? numbers[0])?.phone ?? null;
}

function parseEmail(emailCells) {
  const addresses = splitValues(emailCells).map(({ text }) => normalizeEmail(text));
  return addresses.find(Boolean) ?? null;
}

function describeInvalidCell(cells, parsedValue, description) {
  if (parsedValue || cells.length === 0) return null;
  return `“${truncate(cleanSingleLineText(cells[0].text), { length: 40 })}” isn’t ${description}.`;
}

/**
 * Returns `{ customer, warning }` for a usable row, where `warning` names a contact that was left
 * out, `{ rejection }` for an unusable one, and null for a row that holds no customer.
 */
export function parseCustomerRow(row, { columns, countryCode }) {
  const name = parseName(row, columns);
  const phoneCells = listCells(row, columns, ["mobile", "phone"]);
  const emailCells = listCells(row, columns, ["email"]);
  const phone = parsePhone(phoneCells, countryCode);
  const email = parseEmail(emailCells);
  const contactProblems = [
    describeInvalidCell(phoneCells, phone, "a full phone number"),
    describeInvalidCell(emailCells, email, "an email address"),
  ]
    .filter(Boolean)
    .join(" ");
  const hasContact = Boolean(phone || email);
  const createRejection = (reason, message) => ({ rejection: { reason, message } });

  if (TOTAL_LABEL.test(row.cells.find(Boolean))) return null;
  if (!hasContact && !contactProblems && foldText(name) === "") return null;
  if (!name) return createRejection("missing_name", "There’s no name.");
  if (name.length > MAX_NAME_LENGTH) {
    return createRejection(
      "name_too_long",
      `The name is longer than ${MAX_NAME_LENGTH} characters.`,
    );
  }
  if (!hasContact && contactProblems) return createRejection("invalid_contact", contactProblems);

  const optedOut = listCells(row, columns, ["optOut"]).some(({ text }) => OPT_OUT_VALUE.test(text));
  return { customer: { name, phone, email, optedOut }, warning: contactProblems || null };
}
