import { z } from "zod";
import { createBusinessInputSchema, idSchema, instantSchema } from "../fields.js";

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
export const FILE_TOO_LARGE_MESSAGE =
  "That file is larger than 5 MB. Split it and import each part.";

/** What a column of an imported file can hold. */
export const IMPORT_FIELD_LABELS = {
  name: "Full name",
  firstName: "First name",
  lastName: "Last name",
  company: "Company",
  mobile: "Mobile number",
  phone: "Other phone number",
  email: "Email",
  optOut: "Do not contact",
  ignored: "Don’t import",
};

const EXPORT_KINDS = ["customers", "reviews", "referrals"];

export const customerFileContracts = {
  importCustomers: {
    access: "requestReviews",
    mode: "bulk",
    schema: createBusinessInputSchema({
      fileBase64: z
        .string("Choose a file.")
        .max(Math.ceil(MAX_IMPORT_BYTES / 3) * 4, FILE_TOO_LARGE_MESSAGE),
      dryRun: z.boolean().nullish(),
      /** Column index -> field. Overrides what the header suggests. */
      columnFields: z
        .record(z.string().regex(/^\d{1,3}$/), z.enum(Object.keys(IMPORT_FIELD_LABELS)))
        .nullish(),
    }),
  },
  exportRecords: {
    access: "owner",
    mode: "query",
    schema: createBusinessInputSchema({
      kind: z.enum(EXPORT_KINDS),
      cursor: z.object({ time: instantSchema, id: idSchema }).nullish(),
    }),
  },
};
