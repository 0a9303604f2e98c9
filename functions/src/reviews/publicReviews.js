import { ERASED_CUSTOMER_NAME } from "../contracts/customers.js";
import { formatCount, formatMonth } from "../contracts/formatting.js";
import { getPublicName } from "../contracts/names.js";
import { summarizeRatings } from "../contracts/ratings.js";
import { queryDocuments } from "../core/documents.js";
import { findRecord, getCollection } from "../core/records.js";
import { loadPagedList } from "../pages/pagedLists.js";

const PAGE_SIZE = 10;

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

async function loadReviewList(scope, cursor) {
  const { items, nextCursor } = await loadPagedList(scope, getCollection(scope, "reviews"), {
    timeField: "createdAt",
    pageSize: PAGE_SIZE,
    cursor,
  });
  return {
    items: items.map((review) => ({ ...toPublicReview(scope, review), cursor: review.cursor })),
    nextCursor,
  };
}

export const reviewsSection = {
  templateName: "partials/reviewsSection",
  cursorName: "after",
  heading: "Reviews",
  nextLabel: "Older reviews",
  load: loadReviewList,
};

export async function listApprovedReviews(scope, limit) {
  const query = getCollection(scope, "reviews")
    .where("textStatus", "==", "approved")
    .orderBy("createdAt", "desc")
    .limit(limit);
  return (await queryDocuments(scope, query)).map((review) => toPublicReview(scope, review));
}
