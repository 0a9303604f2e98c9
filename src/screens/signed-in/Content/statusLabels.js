import { CONTENT_TYPE_LABELS, hasEnded } from "sentby-functions/contracts/content.js";
import { formatContentDates } from "sentby-functions/contracts/contentLabels.js";
import {
  formatCount,
  formatDate,
  formatDateTime,
  formatDay,
} from "sentby-functions/contracts/formatting.js";

// The wording that the team sees. What customers see is in contracts/contentLabels.js.

export function joinLabels(...labels) {
  return labels.filter(Boolean).join(" · ");
}

/** "12 of 20 used" or "3 used", or null unless `type` is "deal". */
export function formatUsage({ type, redeemedCount, redemptionLimit }) {
  if (type !== "deal") return null;
  const counts = redemptionLimit ? [redeemedCount, redemptionLimit] : [redeemedCount];
  return `${counts.map((count) => count.toLocaleString("en-US")).join(" of ")} used`;
}

function formatLimit(redemptionLimit) {
  return redemptionLimit === 1
    ? "first customer"
    : `first ${formatCount(redemptionLimit, "customer")}`;
}

/** "Deal · first 20 customers", "Event · Feb 6" or "Tip" */
export function formatTypeLine({ type, redemptionLimit, startsAt }, timeZone) {
  return joinLabels(
    CONTENT_TYPE_LABELS[type],
    redemptionLimit && formatLimit(redemptionLimit),
    type === "event" && startsAt && formatDate(startsAt, timeZone),
  );
}

/** "Goes live tomorrow, 9:00 AM" or "Until Jan 31 · 12 of 20 used" */
export function formatStatusLine(content, timeZone, now = Date.now()) {
  const { type, status, isHeld, publishAt, endsAt, updatedAt } = content;
  if (status === "draft") return `Saved ${formatDay(updatedAt, timeZone, now)}`;
  if (hasEnded(content, now)) {
    return joinLabels(`Ended ${formatDay(endsAt, timeZone, now)}`, formatUsage(content));
  }
  if (status === "scheduled") {
    return `${isHeld ? "Was due" : "Goes live"} ${formatDateTime(publishAt, timeZone, now)}`;
  }
  const dealDates = type === "deal" ? formatContentDates(content, timeZone, now) : null;
  return joinLabels(
    dealDates ?? `Published ${formatDay(publishAt, timeZone, now)}`,
    formatUsage(content),
  );
}
