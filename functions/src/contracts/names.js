import { ERASED_CUSTOMER_NAME } from "./customers.js";

const TITLE =
  "(?:mr|mrs|ms|miss|mx|dr|dra|doctor|prof|professor|rev|reverend|fr|pastor|rabbi|imam|sir|dame|hon|capt|col|lt|sgt|sr|sra|srta)(?:\\. ?| )";
const CONJUNCTION = "(?:and |& ?)";
/** Matches "Dr. ", "Dr.", "Prof. Dr. " or "Mr & Mrs " before a name. */
const TITLES_PATTERN = new RegExp(`^(?:${TITLE}${CONJUNCTION}?)*${TITLE}(?=\\S)`, "i");
// "MA" and "DO" are left out, because they are also surnames.
const SUFFIXES_PATTERN =
  /(?:(?:, ?| )(?:jr|jnr|sr|snr|ii|iii|iv|esq|ph\.?d|m\.?d|d\.?d\.?s|dmd|dvm|rn|cpa|mba|inc|llc|ltd)\.?)+$/i;
const SURNAME_FIRST_PATTERN = /^([^ ,]+), ?([^,]+)$/;

/** Returns the `title` of `name`, which may be empty, and its other `words` without suffixes. */
function parseName(name) {
  const text = (name ?? "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(SUFFIXES_PATTERN, "")
    .replace(SURNAME_FIRST_PATTERN, "$2 $1");
  const [title = ""] = text.match(TITLES_PATTERN) ?? [];
  return { title: title.trim(), words: text.slice(title.length).split(" ").filter(Boolean) };
}

/** Returns the words of `name`. A title replaces a missing first name, as in "Mrs Okafor". */
function listNameWords(name) {
  const { title, words } = parseName(name);
  return title && words.length === 1 ? [title, ...words] : words;
}

function getInitial(word) {
  return word.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase() ?? "";
}

/** Returns the name for a greeting: "Priya" for "Dr. Priya Nair", but all of "Mrs Okafor". */
export function getFirstName(name) {
  if (name === ERASED_CUSTOMER_NAME) return name;
  const { title, words } = parseName(name);
  return title && words.length === 1 ? `${title} ${words[0]}` : (words[0] ?? "");
}

export function getInitials(name) {
  const initials = listNameWords(name).map(getInitial).filter(Boolean);
  return initials.length > 1 ? initials[0] + initials[initials.length - 1] : (initials[0] ?? "");
}

/** Returns the form of `name` that public pages show: "Maria Okafor" becomes "Maria O.". */
export function getPublicName(name) {
  const [firstName = "", ...otherNames] = listNameWords(name);
  const lastInitial = otherNames.map(getInitial).filter(Boolean).pop();
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

const AVATAR_TONES = ["primary", "success", "warning"];

/** Returns the color tone of the initials of `name`, which is the same on every screen. */
export function getAvatarTone(name) {
  const checksum = [...(name ?? "")].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}
