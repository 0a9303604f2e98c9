import { z } from "zod";

export const REDEMPTION_CODE_LENGTH = 6;

// Leaves out 0, O, Q, 1, I, L, 5, S, U, V, B, G and Z, which people misread.
export const REDEMPTION_CODE_ALPHABET = "2346789ACDEFHJKMNPRTWXY";

const DIGITS_BY_LOOK_ALIKE = { B: "8", G: "6", Z: "2" };
const FORMAT_MESSAGE = "That isn’t a deal code. A code has six letters and numbers.";

function normalizeRedemptionCode(text) {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\p{Cf}\p{Pd}]/gu, "")
    .replace(/[BGZ]/g, (letter) => DIGITS_BY_LOOK_ALIKE[letter]);
}

/** Accepts a code as people type it, such as "r4x w9c" or "R4X-W9C". */
export const redemptionCodeSchema = z
  .string(FORMAT_MESSAGE)
  .max(100, FORMAT_MESSAGE)
  .transform(normalizeRedemptionCode)
  .pipe(z.string().length(REDEMPTION_CODE_LENGTH, FORMAT_MESSAGE));
