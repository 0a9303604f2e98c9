import { z } from "zod";
import { CATEGORY_LABELS } from "../categories.js";
import {
  countryCodeSchema,
  createBusinessInputSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  imageBase64Schema,
  positionSchema,
  timeZoneSchema,
} from "../fields.js";
import { MAX_CONTACT_LENGTH, MAX_NAME_LENGTH } from "../limits.js";
import { findOverlap, mapWeekdays, MAX_SHIFTS_PER_DAY } from "../openingHours.js";
import { normalizeGoogleReviewUrl, normalizeWebUrl } from "../webLinks.js";

const MAX_SERVICE_RADIUS_KM = 500;
export const MAX_DESCRIPTION_LENGTH = 500;
const MAX_URL_LENGTH = 2000;

const businessShape = {
  name: createRequiredTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredMessage: "Enter your business’s name.",
  }),
  category: z.enum(Object.keys(CATEGORY_LABELS), "Choose a category."),
  phone: createRequiredTextSchema({
    maxLength: MAX_CONTACT_LENGTH,
    requiredMessage: "Enter the number that customers call.",
  }),
  serviceArea: z.object(
    { ...positionSchema.shape, radiusKm: z.number().positive().max(MAX_SERVICE_RADIUS_KM) },
    "Choose where you work.",
  ),
  townName: createOptionalTextSchema({ maxLength: 120 }),
  address: createOptionalTextSchema({ maxLength: 200 }),
  timeZone: timeZoneSchema,
  countryCode: countryCodeSchema,
};

/** Parses blank input as null, and other input with `normalizeUrl`, which returns null to refuse. */
function createOptionalUrlSchema(normalizeUrl, message) {
  // Percent-encoding lengthens a URL, and the profile form sends the stored one again.
  const isValid = (text) => normalizeUrl(text)?.length <= MAX_URL_LENGTH;
  return createOptionalTextSchema({ maxLength: MAX_URL_LENGTH })
    .refine((text) => text === null || isValid(text), message)
    .transform((text) => text && normalizeUrl(text));
}

const profileChangesSchema = z
  .object({
    ...businessShape,
    description: createOptionalTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH, isMultiline: true }),
    website: createOptionalUrlSchema(normalizeWebUrl, "Enter a web address like example.com."),
    googleReviewUrl: createOptionalUrlSchema(
      normalizeGoogleReviewUrl,
      "Paste the review link from your Google Business Profile. It starts like https://g.page/r/.",
    ),
    logoBase64: imageBase64Schema.nullable(),
  })
  // Without `required`, an omitted optional text would be parsed as null and so be cleared.
  .required()
  .partial();

const timeSchema = z.iso.time({ precision: -1, error: "Choose a time.", abort: true });

const shiftsSchema = z
  .array(z.object({ opensAt: timeSchema, closesAt: timeSchema }))
  .max(MAX_SHIFTS_PER_DAY, {
    error: `A day can have up to ${MAX_SHIFTS_PER_DAY} sets of hours.`,
    abort: true,
  });

const openingHoursSchema = z
  .object(mapWeekdays(() => shiftsSchema))
  .superRefine((openingHours, context) => {
    const overlap = findOverlap(openingHours);
    if (overlap) context.addIssue({ code: "custom", message: overlap.message });
  });

export const businessContracts = {
  createBusiness: {
    access: "signedIn",
    schema: z.object({ ...businessShape, logoBase64: imageBase64Schema.nullish() }),
  },
  updateBusinessProfile: {
    access: "owner",
    schema: createBusinessInputSchema(profileChangesSchema.shape),
  },
  setOpeningHours: {
    access: "owner",
    schema: createBusinessInputSchema({ openingHours: openingHoursSchema.nullable() }),
  },
};
