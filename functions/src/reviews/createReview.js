import { getMonthKey } from "../contracts/formatting.js";
import { recordActivity } from "../core/activity.js";
import { createRecord } from "../core/records.js";
import { notifyOfReview } from "./notifyOfReview.js";

/**
 * Stores a review of `scope.business`, adds it to Home's updates and notifies the team after the
 * commit. `stars` and `text` are already parsed by `reviewShape`. `overrides` add fields or an `id`.
 */
export function createReview(scope, { customer, stars, text = null, request, ...overrides }) {
  const { services, business, now } = scope;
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
  scope.transaction.afterCommit(() => notifyOfReview({ services, business }, review));
  return review;
}
