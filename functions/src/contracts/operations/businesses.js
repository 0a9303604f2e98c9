import { z } from "zod";
import { CATEGORY_LABELS } from "../categories.js";
import {
  countryCodeSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  imageBase64Schema,
  positionSchema,
  timeZoneSchema,
} from "../fields.js";
import { MAX_CONTACT_LENGTH, MAX_NAME_LENGTH } from "../limits.js";

export const MAX_SERVICE_RADIUS_KM = 500;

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

export const businessContracts = {
  createBusiness: {
    access: "signedIn",
    schema: z.object({ ...businessShape, logoBase64: imageBase64Schema.nullish() }),
  },
};
