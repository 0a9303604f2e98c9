import { z } from "zod";
import {
  createBusinessInputSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from "../fields.js";
import { MAX_REFERRER_TEXT_LENGTH } from "../referrals.js";

export const MAX_THANK_YOU_NOTE_LENGTH = 1000;

export const thankYouTextSchema = createRequiredTextSchema({
  maxLength: MAX_THANK_YOU_NOTE_LENGTH,
  isMultiline: true,
  requiredMessage: "Write your note first.",
});

const matchContract = {
  access: "requestReviews",
  getMode: ({ includeSameText }) => (includeSameText ? "bulk" : undefined),
  schema: createBusinessInputSchema({
    customerId: idSchema,
    referrerCustomerId: idSchema,
    includeSameText: z.boolean().nullish(),
  }),
};

export const referralContracts = {
  addReferralAnswer: {
    access: "requestReviews",
    schema: createBusinessInputSchema({
      customerId: idSchema,
      referrerCustomerId: idSchema.nullish(),
      referrerText: createOptionalTextSchema({ maxLength: MAX_REFERRER_TEXT_LENGTH }),
    }).refine((input) => input.referrerCustomerId || input.referrerText, {
      path: ["referrerText"],
      message: "Choose a customer, or type who sent them.",
    }),
  },
  matchReferralAnswer: matchContract,
  unmatchReferralAnswer: matchContract,
  addThankYouNote: {
    access: "requestReviews",
    schema: createBusinessInputSchema({
      customerId: idSchema,
      text: thankYouTextSchema,
      channel: z.enum(["sms", "email"]).nullish(),
    }),
  },
};
