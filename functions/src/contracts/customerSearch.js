import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { normalizeEmail } from "./contacts.js";
import { cleanSingleLineText, foldText } from "./text.js";

// A Firestore query can require only one value of an array. So `searchPrefixes` holds the prefixes
// of each term and, for searches of several words, short prefixes of each pair of name words. The
// query finds candidates by one key, and `matchesSearch` checks the rest of the text.

const MAX_PREFIX_LENGTH = 20;
const MAX_PAIR_PREFIX_LENGTH = 3;
const MIN_SUGGESTION_WORD_LENGTH = 3;
const MAX_SUGGESTION_KEY_COUNT = 10;
const PHONE_TEXT_PATTERN = /^(tel:)?[\d\s+\p{P}]+$/u;

function truncateTerm(term, maxLength = MAX_PREFIX_LENGTH) {
  return [...term].slice(0, maxLength).join("");
}

function listPrefixes(term, maxLength = MAX_PREFIX_LENGTH) {
  const prefixes = [];
  for (const character of truncateTerm(term, maxLength)) {
    prefixes.push((prefixes.at(-1) ?? "") + character);
  }
  return prefixes;
}

function getDigits(text) {
  return text.replace(/\D/g, "");
}

function listWords(text) {
  return foldText(text).split(" ").filter(Boolean);
}

function isNameWord(word) {
  return /\D/.test(word);
}

function getPairKey(words) {
  return words
    .map((word) => truncateTerm(word, MAX_PAIR_PREFIX_LENGTH))
    .sort()
    .join(" ");
}

function listPairKeys(name) {
  const prefixLists = listWords(name)
    .filter(isNameWord)
    .map((word) => listPrefixes(word, MAX_PAIR_PREFIX_LENGTH));
  return prefixLists.flatMap((prefixes, index) => {
    const laterPrefixes = prefixLists.slice(index + 1).flat();
    return prefixes.flatMap((prefix) => laterPrefixes.map((later) => getPairKey([prefix, later])));
  });
}

function listPhoneTerms(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  const { nationalNumber } = phoneNumber;
  return [
    getDigits(phone),
    getDigits(phoneNumber.formatNational()), // Has the trunk prefix, such as the UK's leading 0.
    nationalNumber,
    nationalNumber.slice(-7),
    nationalNumber.slice(-4),
  ];
}

function listTerms({ name, phone, email }) {
  return [...listWords(name), ...(phone ? listPhoneTerms(phone) : []), ...(email ? [email] : [])];
}

/** Returns the values of a customer's `searchPrefixes` field. */
export function buildSearchPrefixes(customer) {
  const termPrefixes = listTerms(customer).flatMap((term) => listPrefixes(term));
  return [...new Set([...termPrefixes, ...listPairKeys(customer.name)])];
}

/** Returns the ways to read `text`, each a list of words that must all start some term. */
function listInterpretations(text) {
  const literalText = cleanSingleLineText(text.normalize("NFKC")).toLowerCase();
  if (literalText.includes("@")) return [[normalizeEmail(text) ?? literalText]];
  const isPhoneText = PHONE_TEXT_PATTERN.test(literalText);
  const interpretations = isPhoneText
    ? [[getDigits(literalText)]]
    : [listWords(text), [literalText]]; // "maria.ok" is two words, or the start of an email.
  return interpretations.filter(([firstWord]) => firstWord);
}

function getSearchKey(words) {
  const longestWords = [...words].sort((first, second) => second.length - first.length);
  const nameWords = longestWords.filter(isNameWord);
  if (nameWords.length > 1) return getPairKey(nameWords.slice(0, 2));
  return truncateTerm(nameWords[0] ?? longestWords[0]);
}

/** Returns the `array-contains-any` values for `text`: none if it has nothing to search for. */
export function listSearchKeys(text) {
  return [...new Set(listInterpretations(text).map(getSearchKey))];
}

export function matchesSearch(customer, text) {
  const terms = listTerms(customer);
  const startsTerm = (word) => terms.some((term) => term.startsWith(word));
  return listInterpretations(text).some((words) => words.every(startsTerm));
}

/** Returns the `array-contains-any` values for customers who share any word with `text`. */
export function listSuggestionKeys(text) {
  const words = listWords(text).filter(({ length }) => length >= MIN_SUGGESTION_WORD_LENGTH);
  return [...new Set(words.map((word) => truncateTerm(word)))].slice(0, MAX_SUGGESTION_KEY_COUNT);
}
