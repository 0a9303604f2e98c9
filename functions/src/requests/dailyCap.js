import { toDateTime } from "../contracts/formatting.js";
import { MAX_DAILY_MESSAGE_COUNT } from "../contracts/reviewRequests.js";
import { getDocument } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";

function getDayReference(scope, instant) {
  const dayKey = toDateTime(instant, scope.business.timeZone).toISODate();
  return getCollection(scope, "dailyMessageCounts").doc(dayKey);
}

/** Returns the number of texts and emails that the business has sent on its current day. */
export async function getDailyMessageCount(scope) {
  const day = await getDocument(scope, getDayReference(scope, scope.now));
  return day?.messageCount ?? 0;
}

export function checkDailyCap({ now, business }, messageCount) {
  if (messageCount < MAX_DAILY_MESSAGE_COUNT) return;
  const nextDay = toDateTime(now, business.timeZone).plus({ days: 1 }).startOf("day");
  throw createRefusal(
    "daily_cap_reached",
    `Your business has sent today’s ${MAX_DAILY_MESSAGE_COUNT} requests. Try again tomorrow, or show a QR code.`,
    { code: "resource-exhausted", retryAt: nextDay.toMillis() },
  );
}

/** Adds `amount`, 1 or -1, to the count of the day on which `request` was sent. */
export function incrementDailyMessageCount(scope, request, amount) {
  scope.transaction.increment(getDayReference(scope, request.sentAt), "messageCount", amount);
}
