import { isSupportedCountry } from "libphonenumber-js/min";
import { IANAZone } from "luxon";
import { z } from "zod";
import { MAX_CONTACT_LENGTH, MAX_IMAGE_BYTES, MAX_NAME_LENGTH } from "./limits.js";
import { cleanMultilineText, cleanSingleLineText } from "./text.js";

// Field schemas shared by the app's forms and the server. Their messages are shown to users.

/** Firestore reserves ids of the form `__name__`. */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);

function createTextSchema({ maxLength, requiredMessage, isMultiline }) {
  const tooLongMessage = `Use ${maxLength.toLocaleString("en-US")} characters or fewer.`;
  return z
    .string(requiredMessage)
    .max(maxLength * 4, tooLongMessage) // Refuses oversized input before it is normalized.
    .transform(isMultiline ? cleanMultilineText : cleanSingleLineText)
    .pipe(z.string().max(maxLength, tooLongMessage));
}

export function createRequiredTextSchema(options) {
  return createTextSchema(options).refine((text) => text !== "", options.requiredMessage);
}

/** Parses missing and blank input as null. */
export function createOptionalTextSchema(options) {
  return createTextSchema(options)
    .nullish()
    .transform((text) => text || null);
}

export const personNameSchema = createRequiredTextSchema({
  maxLength: MAX_NAME_LENGTH,
  requiredMessage: "Enter a name.",
});

// A phone number depends on the business's country, so handlers normalize these two.
export const contactTextSchema = createRequiredTextSchema({
  maxLength: MAX_CONTACT_LENGTH,
  requiredMessage: "Enter an email or mobile number.",
});
export const optionalContactTextSchema = createOptionalTextSchema({
  maxLength: MAX_CONTACT_LENGTH,
});

/** Parses epoch milliseconds as a Date. */
export const instantSchema = z
  .int("Choose a date.")
  .min(Date.UTC(2000, 0), "Choose a later date.")
  .max(Date.UTC(2100, 0), "Choose an earlier date.")
  .transform((milliseconds) => new Date(milliseconds));

export const countryCodeSchema = z.string().refine(isSupportedCountry, "Choose a country.");

export const timeZoneSchema = z
  .string("Choose a time zone.")
  .max(64)
  .refine((name) => IANAZone.isValidZone(name), "Choose a time zone.");

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const imageBase64Schema = z
  .string()
  .min(1, "Choose a photo.")
  .max(Math.ceil(MAX_IMAGE_BYTES / 3) * 4, "That photo is too large. The limit is 600 KB.");

/** Returns the input schema of an operation that acts on one business. */
export function createBusinessInputSchema(shape = {}) {
  return z.object({ businessId: idSchema, ...shape });
}
