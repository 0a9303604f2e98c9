import { approveReviewText, hideReviewText, reportReview } from "./moderation.js";
import { deleteReviewReply, saveReviewReply } from "./replies.js";

export const reviewHandlers = {
  approveReviewText,
  hideReviewText,
  reportReview,
  saveReviewReply,
  deleteReviewReply,
};
