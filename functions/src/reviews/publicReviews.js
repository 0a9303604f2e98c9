import { FieldPath } from "firebase-admin/firestore";
import { ERASED_CUSTOMER_NAME } from "../contracts/customers.js";
import { idSchema } from "../contracts/fields.js";
import { formatCount, formatMonth } from "../contracts/formatting.js";
import { getPublicName } from "../contracts/names.js";
import { summarizeRatings } from "../contracts/ratings.js";
import { queryDocuments } from "../core/documents.js";
import { findRecord, getCollection } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";

const PAGE_SIZE = 10;
const CURSOR_PATTERN = /^(\d{1,13})\.(.+)$/;

/** The only fields of a review that leave the business. */
function toPublicReview({ business }, review) {
  const isErased = review.customerName === ERASED_CUSTOMER_NAME;
  return {
    authorName: isErased ? "A customer" : getPublicName(review.customerName),
    stars: review.stars,
    text: review.textStatus === "approved" ? review.text : null,
    replyText: review.reply?.text ?? null,
    monthText: formatMonth(review.createdAt, business.timeZone),
  };
}

function parseCursor(cursor) {
  // Cloud Functions parses a query string such as `after[a]=1` into an object.
  const match = typeof cursor === "string" ? CURSOR_PATTERN.exec(cursor) : null;
  const [, milliseconds, reviewId] = match ?? [];
  if (!idSchema.safeParse(reviewId).success) {
    throw createNotFoundRefusal("That page of reviews doesn’t exist.");
  }
  return [new Date(Number(milliseconds)), reviewId];
}

/** Returns the average and counts of `scope.business`, from its stored totals. */
export async function loadPublicRating(scope) {
  const summary = await findRecord(scope, "totals", "summary");
  const { average, reviewCount } = summarizeRatings(summary?.starCounts);
  const { approved = 0, awaiting = 0, hidden = 0 } = summary?.textCounts ?? {};
  return {
    average,
    countText: formatCount(reviewCount, "review"),
    shownTextCount: approved,
    textCount: approved + awaiting + hidden,
  };
}

/** Returns `{ reviews, nextCursor }`, newest first. `cursor` is a previous page's `nextCursor`. */
export async function loadPublicReviewPage(scope, cursor) {
  const query = getCollection(scope, "reviews")
    .orderBy("createdAt", "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(PAGE_SIZE + 1);
  const reviews = await queryDocuments(
    scope,
    cursor ? query.startAfter(...parseCursor(cursor)) : query,
  );
  const lastReview = reviews.length > PAGE_SIZE ? reviews[PAGE_SIZE - 1] : null;
  return {
    reviews: reviews.slice(0, PAGE_SIZE).map((review) => toPublicReview(scope, review)),
    nextCursor: lastReview && `${lastReview.createdAt.getTime()}.${lastReview.id}`,
  };
}

export async function listApprovedReviews(scope, limit) {
  const query = getCollection(scope, "reviews")
    .where("textStatus", "==", "approved")
    .orderBy("createdAt", "desc")
    .limit(limit);
  return (await queryDocuments(scope, query)).map((review) => toPublicReview(scope, review));
}
