import { toDateTime } from "sentby-functions/contracts/formatting.js";
import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { addDuration } from "sentby-functions/core/time.js";
import { createRequestRecord } from "sentby-functions/requests/requestRecords.js";
import { createReviewRecord } from "sentby-functions/reviews/createReview.js";
import { generateReviewText, REPLY_TEXTS, UNUSUAL_REVIEWS } from "./reviewTexts.js";

// The history is one transaction of domain functions: 400 separate operations would take a minute.

const CHANNEL_CYCLE = ["sms", "email", "sms", "qr", "sms", "email", "sms"];
const REPEAT_JOB_DAY_OFFSETS = [52, 171];

function chooseChannel(customer, index) {
  const channel = CHANNEL_CYCLE[index % CHANNEL_CYCLE.length];
  if (channel === "sms" && !customer.phone) return "email";
  return channel === "email" && !customer.email ? "sms" : channel;
}

function describeReview(index) {
  if (UNUSUAL_REVIEWS[index]) return UNUSUAL_REVIEWS[index];
  const stars = index % 10 === 6 ? 4 : 5;
  return {
    stars,
    text: index % 6 === 3 ? null : generateReviewText(index, stars),
    replyText: index % 12 === 10 ? REPLY_TEXTS[Math.floor(index / 12) % REPLY_TEXTS.length] : null,
  };
}

function buildReviewFields({ stars, text, hideReason, replyText, report }, authorName, handledAt) {
  return {
    stars,
    text,
    ...(text && { textStatus: "approved" }),
    ...(hideReason && { textStatus: "hidden", hideReason }),
    ...(replyText && { reply: { text: replyText, authorName, repliedAt: handledAt } }),
    ...(report && {
      reported: true,
      reportReason: report.reason,
      reportDetails: report.details,
      reportedAt: handledAt,
    }),
  };
}

/**
 * Stores `reviewCount` answered requests spread over `customers`, and expired requests for the
 * other customers and for repeat jobs. Nothing is dated after `endAt`.
 */
export function seedReviewHistory(backend, businessId, { customers, members, reviewCount, endAt }) {
  const ownerName = members.find(({ role }) => role === "owner").displayName;

  return runBusinessTransaction(backend.services, businessId, (scope) => {
    function createRequest(customer, index, { dayOffset = 0, status }) {
      const sentAt = toDateTime(customer.createdAt, scope.business.timeZone)
        .plus({ days: dayOffset + 1 })
        .set({ hour: 9 + (index % 8), minute: (index * 17) % 60 })
        .toJSDate();
      if (status === "expired" && sentAt > endAt) return null;
      const member = members[index % members.length];
      const channel = chooseChannel(customer, index);
      const wasOpened = status === "completed" || channel === "qr" || index % 3 === 0;
      const openedAt = wasOpened
        ? addDuration(sentAt, { minutes: channel === "qr" ? 1 : 40 })
        : null;
      const requestScope = { ...scope, now: sentAt, user: member, membership: member };
      return createRequestRecord(requestScope, { customer, channel, status, openedAt });
    }

    let reviewIndex = 0;
    customers.forEach((customer, index) => {
      const isAnswered = reviewIndex < ((index + 1) * reviewCount) / customers.length;
      const request = createRequest(customer, index, {
        status: isAnswered ? "completed" : "expired",
      });
      for (const dayOffset of REPEAT_JOB_DAY_OFFSETS) {
        createRequest(customer, index + dayOffset, { dayOffset, status: "expired" });
      }
      if (!isAnswered) return;
      const now = addDuration(request.openedAt, { minutes: 2 });
      const handledAt = addDuration(now, { hours: 2 });
      const fields = buildReviewFields(describeReview(reviewIndex), ownerName, handledAt);
      createReviewRecord({ ...scope, now }, { customer, request, ...fields });
      reviewIndex += 1;
    });
  });
}
