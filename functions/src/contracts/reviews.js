import { z } from "zod";
import { createOptionalTextSchema } from "./fields.js";

export const MAX_REVIEW_TEXT_LENGTH = 2000;
export const MAX_REPLY_LENGTH = 1000;
export const MAX_REPORT_DETAILS_LENGTH = 500;

// No reason concerns a review's sentiment: 16 CFR 465.7 forbids suppressing reviews for it.
export const HIDE_REASON_LABELS = {
  private_details: "Has private details",
  abusive: "Abusive or offensive",
  wrong_business: "Not about this business",
  not_customer: "Not from a customer",
};

export const REPORT_REASON_LABELS = {
  ...HIDE_REASON_LABELS,
  spam: "Spam or advertising",
  conflict_of_interest: "From a competitor or employee",
};

const STARS_MESSAGE = "Choose from 1 to 5 stars.";

/** The fields that a reviewer enters, on the web page and in the consumer app. */
export const reviewShape = {
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  text: createOptionalTextSchema({ maxLength: MAX_REVIEW_TEXT_LENGTH, isMultiline: true }),
};
