import { getMonthKey } from "../contracts/formatting.js";
import { recordActivity } from "../core/activity.js";
import { createRecord } from "../core/records.js";
import { createNotificationJob } from "./notificationJobs.js";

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

/** Calls `createReviewRecord` with `fields` and queues the team's notification. */
export function createReview(scope, fields) {
  const review = createReviewRecord(scope, fields);
  createNotificationJob(scope, review.id);
  return review;
}
