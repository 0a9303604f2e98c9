// Zero-width spaces, bidirectional controls and lone surrogates. ZWJ and ZWNJ stay: emoji and some
// scripts need them.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\p{Cs}]/gu;
const CONTROL_CHARACTERS_EXCEPT_LINE_FEED = /(?!\n)\p{Cc}/gu;

// Letters whose accent or ligature Unicode normalization does not separate.
const BASE_LETTERS = { ø: "o", ł: "l", đ: "d", ı: "i", ß: "ss", æ: "ae", œ: "oe" };

// Firestore refuses to query by a value over 1,500 bytes, and NFKD can expand one character to 18.
const OVERLONG_KEY_PATTERN = /^(.{360}).+/u;

export function cleanMultilineText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(CONTROL_CHARACTERS_EXCEPT_LINE_FEED, " ")
    .normalize("NFC")
    .trim();
}

export function cleanSingleLineText(text) {
  return cleanMultilineText(text).replace(/\s+/g, " ");
}

/** Returns a comparison key for `text` without case, accents, apostrophes or punctuation. */
export function foldText(text) {
  return cleanSingleLineText(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[øłđıßæœ]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[\u0300-\u036F'’ʼ`]/g, "")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .replace(OVERLONG_KEY_PATTERN, "$1")
    .trim();
}

/** Returns `text` with at most `maxLength` code points, ending in "…" if it was shortened. */
export function truncateText(text, maxLength) {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join("")
    .trimEnd()}…`;
}
