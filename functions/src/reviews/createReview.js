import { getMonthKey } from "../contracts/formatting.js";
import { recordActivity } from "../core/activity.js";
import { createRecord } from "../core/records.js";
import { notifyOfReview } from "./notifyOfReview.js";

/**
 * Stores a review of `scope.business` and adds it to Home's updates. `stars` and `text` are already
 * parsed by `reviewShape`. `overrides` add fields or an `id`.
 */
export function createReviewRecord(scope, { customer, stars, text = null, request, ...overrides }) {
  const { business, now } = scope;
  const review = createRecord(scope, "reviews", {
    requestId: request?.id ?? null,
    customerId: customer.id,
    customerName: customer.name,
    stars,
    text,
    textStatus: text ? "awaiting" : "none",
    hideReason: null,
    reported: false,
    reportReason: null,
    reportDetails: null,
    reportedAt: null,
    reportDismissedAt: null,
    reply: null,
    monthKey: getMonthKey(now, business.timeZone),
    createdAt: now,
    ...overrides,
  });
  recordActivity(scope, { kind: "review", refId: review.id, customer, stars });
  return review;
}

/** Calls `createReviewRecord` with `fields` and notifies the team after the commit. */
export function createReview(scope, fields) {
  const { services, business, transaction } = scope;
  const review = createReviewRecord(scope, fields);
  transaction.afterCommit(() => notifyOfReview({ services, business }, review));
  return review;
}
