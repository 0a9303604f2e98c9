import { z } from "zod";
import {
  CONTENT_TYPES,
  MAX_BODY_LENGTH,
  MAX_DEAL_TERMS_LENGTH,
  MAX_REDEMPTION_LIMIT,
  MAX_TITLE_LENGTH,
} from "../content.js";
import {
  createBusinessInputSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  imageBase64Schema,
  instantSchema,
} from "../fields.js";

const LIMIT_MESSAGE = `Enter a whole number from 1 to ${MAX_REDEMPTION_LIMIT.toLocaleString("en-US")}.`;

export const contentShape = {
  type: z.enum(CONTENT_TYPES, "Choose a deal, post, tip or event."),
  title: createRequiredTextSchema({
    maxLength: MAX_TITLE_LENGTH,
    requiredMessage: "Enter a title.",
  }),
  body: createOptionalTextSchema({ maxLength: MAX_BODY_LENGTH, isMultiline: true }).transform(
    (text) => text ?? "",
  ),
  photoBase64: imageBase64Schema.nullish(),
  startsAt: instantSchema.nullish(),
  endsAt: instantSchema.nullish(),
  dealTerms: createOptionalTextSchema({ maxLength: MAX_DEAL_TERMS_LENGTH, isMultiline: true }),
  redemptionLimit: z
    .int(LIMIT_MESSAGE)
    .min(1, LIMIT_MESSAGE)
    .max(MAX_REDEMPTION_LIMIT, LIMIT_MESSAGE)
    .nullish(),
};

// In an edit, a missing field keeps its value and null clears it.
const changesShape = Object.fromEntries(
  Object.entries(contentShape).map(([name, schema]) => [name, schema.exactOptional()]),
);

const publishAt = instantSchema.nullish();

export const contentContracts = {
  createContent: {
    access: "publish",
    requiresSubscription: true,
    schema: createBusinessInputSchema({ ...contentShape, publishAt }),
  },
  createContentDraft: {
    access: "publish",
    schema: createBusinessInputSchema({ ...contentShape, publishAt }),
  },
  updateContentDraft: {
    access: "publish",
    schema: createBusinessInputSchema({ contentId: idSchema, ...changesShape, publishAt }),
  },
  publishContent: {
    access: "publish",
    requiresSubscription: true,
    schema: createBusinessInputSchema({ contentId: idSchema, ...changesShape, publishAt }),
  },
  updateContent: {
    access: "publish",
    requiresSubscription: true,
    schema: createBusinessInputSchema({ contentId: idSchema, ...changesShape, publishAt }),
  },
  deleteContent: {
    access: "publish",
    schema: createBusinessInputSchema({ contentId: idSchema }),
  },
};
