import { z } from "zod";
import { createBusinessInputSchema, createOptionalTextSchema, idSchema } from "../fields.js";
import {
  BUSINESS_NAME_PLACEHOLDER,
  FIRST_NAME_PLACEHOLDER,
  hasOnlyKnownPlaceholders,
  MAX_REQUEST_MESSAGE_LENGTH,
} from "../requestMessage.js";
import { MAX_BULK_CUSTOMER_COUNT, MESSAGE_CHANNELS } from "../reviewRequests.js";

const MESSAGE_CHANNEL_NAMES = Object.keys(MESSAGE_CHANNELS);

const requestMessageShape = {
  message: createOptionalTextSchema({
    maxLength: MAX_REQUEST_MESSAGE_LENGTH,
    isMultiline: true,
  }).refine(
    (message) => message === null || hasOnlyKnownPlaceholders(message),
    `Only ${FIRST_NAME_PLACEHOLDER} and ${BUSINESS_NAME_PLACEHOLDER} can be filled in.`,
  ),
};

export const requestContracts = {
  sendReviewRequest: {
    access: "requestReviews",
    requiresSubscription: true,
    schema: createBusinessInputSchema({
      customerId: idSchema.nullish(),
      channel: z.enum(["qr", ...MESSAGE_CHANNEL_NAMES], "Choose text, email or QR code."),
      fromOwnPhone: z.boolean().nullish(),
    }).refine(({ channel, customerId }) => channel === "qr" || Boolean(customerId), {
      path: ["customerId"],
      message: "Choose a customer.",
    }),
  },
  sendBulkReviewRequests: {
    access: "requestReviews",
    requiresSubscription: true,
    mode: "bulk",
    schema: createBusinessInputSchema({
      customerIds: z
        .array(idSchema)
        .min(1, "Choose at least one customer.")
        .max(MAX_BULK_CUSTOMER_COUNT, `Choose up to ${MAX_BULK_CUSTOMER_COUNT} customers.`),
      channel: z.enum(MESSAGE_CHANNEL_NAMES, "Choose text or email."),
    }),
  },
  reportOwnPhoneSend: {
    access: "requestReviews",
    schema: createBusinessInputSchema({ requestId: idSchema, wasSent: z.boolean() }),
  },
  cancelReviewRequest: {
    access: "requestReviews",
    schema: createBusinessInputSchema({ requestId: idSchema }),
  },
  updateRequestMessage: {
    access: "owner",
    schema: createBusinessInputSchema(requestMessageShape),
  },
};
