import { z } from "zod";
import {
  createBusinessInputSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from "../fields.js";
import {
  HIDE_REASON_LABELS,
  MAX_REPLY_LENGTH,
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
} from "../reviews.js";

const hideShape = { reason: z.enum(Object.keys(HIDE_REASON_LABELS), "Choose a reason.") };

const reportShape = {
  reason: z.enum(Object.keys(REPORT_REASON_LABELS), "Choose a reason."),
  details: createOptionalTextSchema({ maxLength: MAX_REPORT_DETAILS_LENGTH, isMultiline: true }),
};

const replyShape = {
  text: createRequiredTextSchema({
    maxLength: MAX_REPLY_LENGTH,
    isMultiline: true,
    requiredMessage: "Write your reply.",
  }),
};

function createReviewContract(shape) {
  return {
    access: "approveReviews",
    schema: createBusinessInputSchema({ reviewId: idSchema, ...shape }),
  };
}

export const reviewContracts = {
  approveReviewText: createReviewContract(),
  hideReviewText: createReviewContract(hideShape),
  reportReview: createReviewContract(reportShape),
  saveReviewReply: createReviewContract(replyShape),
  deleteReviewReply: createReviewContract(),
};
