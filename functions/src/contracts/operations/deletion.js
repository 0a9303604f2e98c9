import { z } from "zod";
import { createBusinessInputSchema, createRequiredTextSchema } from "../fields.js";
import { MAX_NAME_LENGTH } from "../limits.js";

export const deletionContracts = {
  listSoleOwnedBusinesses: { access: "signedIn", mode: "query", schema: z.object({}) },
  deleteAccount: { access: "signedIn", schema: z.object({}) },
  deleteBusiness: {
    access: "owner",
    schema: createBusinessInputSchema({
      confirmationName: createRequiredTextSchema({
        maxLength: MAX_NAME_LENGTH,
        requiredMessage: "Type the business’s name to confirm.",
      }),
    }),
  },
};
