import { requireRecord, updateRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";

async function updateTextStatus(scope, changes) {
  const review = await requireRecord(scope, "reviews", scope.input.reviewId);
  if (review.textStatus === "none") {
    throw createRefusal("review_has_no_text", "This review has stars but no text.");
  }
  updateRecord(scope, "reviews", review, changes);
}

export function approveReviewText(scope) {
  return updateTextStatus(scope, { textStatus: "approved", hideReason: null });
}

export function hideReviewText(scope) {
  return updateTextStatus(scope, { textStatus: "hidden", hideReason: scope.input.reason });
}

export async function reportReview(scope) {
  const { input, now } = scope;
  const review = await requireRecord(scope, "reviews", input.reviewId);
  if (review.reported) {
    throw createRefusal("review_already_reported", "This review has already been reported.");
  }
  updateRecord(scope, "reviews", review, {
    reported: true,
    reportReason: input.reason,
    reportDetails: input.details,
    reportedAt: now,
    reportDismissedAt: null,
  });
}
