import { CONTENT_TYPE_LABELS, getRemainingCount } from "./content.js";
import { formatDate, formatTime, toDateTime } from "./formatting.js";

// The wording that customers see. The public page and the app's preview both use it.

export const CONTENT_TYPE_TILES = {
  deal: { icon: "pricetag-outline", tone: "success" },
  post: { icon: "megaphone-outline", tone: "primary" },
  tip: { icon: "bulb-outline", tone: "warning" },
  event: { icon: "calendar-outline", tone: "primary" },
};

/** A start without a time is the first millisecond of its local day, and an end is the last. */
export function getDayBoundary(instant, timeZone, boundary) {
  const dateTime = toDateTime(instant, timeZone);
  return (boundary === "start" ? dateTime.startOf("day") : dateTime.endOf("day")).toMillis();
}

export function hasTimeOfDay(instant, timeZone, boundary) {
  return Number(instant) !== getDayBoundary(instant, timeZone, boundary);
}

/** "Jan 31" or "Jan 31, 5:00 PM" */
function formatBoundary(instant, timeZone, boundary, now) {
  const date = formatDate(instant, timeZone, now);
  return hasTimeOfDay(instant, timeZone, boundary)
    ? `${date}, ${formatTime(instant, timeZone)}`
    : date;
}

/** "Until Jan 31", "Feb 6, 10:00 AM to 12:00 PM", "Feb 6 to Feb 8", or null without dates. */
export function formatContentDates({ type, startsAt, endsAt }, timeZone, now) {
  const isStartShown = startsAt !== null && (type === "event" || startsAt > now);
  const start = isStartShown ? formatBoundary(startsAt, timeZone, "start", now) : null;
  const end = endsAt === null ? null : formatBoundary(endsAt, timeZone, "end", now);
  if (!start) return end && `Until ${end}`;
  if (!end) return type === "event" ? start : `From ${start}`;

  const isOneDay = toDateTime(startsAt, timeZone).hasSame(toDateTime(endsAt, timeZone), "day");
  if (!isOneDay) return `${start} to ${end}`;
  if (!hasTimeOfDay(endsAt, timeZone, "end")) return start;
  const preposition = hasTimeOfDay(startsAt, timeZone, "start") ? "to" : "until";
  return `${start} ${preposition} ${formatTime(endsAt, timeZone)}`;
}

function formatRemainingCount(deal) {
  const remainingCount = getRemainingCount(deal);
  if (remainingCount === null) return null;
  return remainingCount === 0 ? "None left" : `${remainingCount.toLocaleString("en-US")} left`;
}

/** The line under a title: "Until Jan 31 · 8 left", "Event · Feb 6" or "Tip · Jan 8". */
export function formatContentCaption(content, timeZone, now) {
  const dates = formatContentDates(content, timeZone, now);
  const typeLabel = CONTENT_TYPE_LABELS[content.type];
  if (content.type === "deal") {
    return [dates, formatRemainingCount(content)].filter(Boolean).join(" · ") || typeLabel;
  }
  const publicationDate = content.type !== "event" && formatDate(content.publishAt, timeZone, now);
  return [typeLabel, dates ?? publicationDate].filter(Boolean).join(" · ");
}

/** Returns the label of the link to a deal's page, or null when nothing is left to get. */
export function getDealActionLabel(deal) {
  return getRemainingCount(deal) === 0 ? null : "Get deal";
}
