import { z } from "zod";
import { DEFAULT_COUNTRY_CODE } from "./contacts.js";
import { contactTextSchema, countryCodeSchema } from "./fields.js";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const CODE_FORMAT_MESSAGE = "Enter the six-digit code.";

/** Accepts a code as people paste it, such as "123 456" or "123-456". */
export const oneTimeCodeSchema = z
  .string(CODE_FORMAT_MESSAGE)
  .max(100, CODE_FORMAT_MESSAGE)
  .transform((text) => text.normalize("NFKC").replace(/\D/g, ""))
  .pipe(z.string().length(CODE_LENGTH, CODE_FORMAT_MESSAGE));

export const codeRequestSchema = z.object({
  contact: contactTextSchema,
  countryCode: countryCodeSchema.nullish().transform((code) => code ?? DEFAULT_COUNTRY_CODE),
});

export const codeVerificationSchema = codeRequestSchema.extend({ code: oneTimeCodeSchema });
