import { CONTENT_TYPE_LABELS, hasEnded } from "sentby-functions/contracts/content.js";
import { formatContentDates } from "sentby-functions/contracts/contentLabels.js";
import {
  formatCount,
  formatDate,
  formatDateTime,
  formatDay,
} from "sentby-functions/contracts/formatting.js";

// The wording that the team sees. What customers see is in contracts/contentLabels.js.

function joinLabels(...labels) {
  return labels.filter(Boolean).join(" · ");
}

function formatUsage({ type, redeemedCount, redemptionLimit }) {
  if (type !== "deal") return null;
  return redemptionLimit ? `${redeemedCount} of ${redemptionLimit} used` : `${redeemedCount} used`;
}

/** "Deal · first 20 customers", "Event · Feb 6" or "Tip" */
export function formatTypeLine({ type, redemptionLimit, startsAt }, timeZone) {
  return joinLabels(
    CONTENT_TYPE_LABELS[type],
    redemptionLimit && `first ${formatCount(redemptionLimit, "customer")}`,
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
    dealDates ?? `Live since ${formatDay(publishAt, timeZone, now)}`,
    formatUsage(content),
  );
}
