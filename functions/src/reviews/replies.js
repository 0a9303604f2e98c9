import { requireRecord, updateRecord } from "../core/records.js";

async function setReply(scope, reply) {
  const review = await requireRecord(scope, "reviews", scope.input.reviewId);
  updateRecord(scope, "reviews", review, { reply });
}

export function saveReviewReply(scope) {
  const { input, user, now } = scope;
  return setReply(scope, { text: input.text, authorName: user.displayName, repliedAt: now });
}

export function deleteReviewReply(scope) {
  return setReply(scope, null);
}
