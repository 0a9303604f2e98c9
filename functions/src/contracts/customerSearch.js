import { parsePhoneNumberFromString } from "libphonenumber-js";
import { foldText } from "./text.js";

const MAX_PREFIX_LENGTH = 20;

function listPrefixes(text) {
  const characters = [...text].slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(""));
}

function listNameTerms(name) {
  const words = foldText(name).split(" ");
  return words.map((_, index) => words.slice(index).join(" "));
}

function listPhoneTerms(phone) {
  const { nationalNumber } = parsePhoneNumberFromString(phone);
  return [phone.slice(1), nationalNumber, nationalNumber.slice(-7), nationalNumber.slice(-4)];
}

/** Returns the values of a customer's `searchPrefixes` field. */
export function buildSearchPrefixes({ name, phone, email }) {
  const terms = [
    ...listNameTerms(name),
    ...(phone ? listPhoneTerms(phone) : []),
    ...(email ? [email] : []),
  ];
  return [...new Set(terms.flatMap(listPrefixes))];
}
