import { DateTime } from "luxon";

// Every `instant` and `now` parameter is a Date or epoch milliseconds.

export function toDateTime(instant, timeZone) {
  return DateTime.fromMillis(Number(instant), { zone: timeZone, locale: "en-US" });
}

// Arithmetic in a named zone calls Intl many times, and on Hermes each call goes to the platform.
function getUtcCalendarDay(instant, timeZone) {
  const { year, month, day } = toDateTime(instant, timeZone);
  return DateTime.utc(year, month, day);
}

function getDayOffset(instant, timeZone, now) {
  return getUtcCalendarDay(instant, timeZone).diff(getUtcCalendarDay(now, timeZone)).as("days");
}

/** "1 review", "1,200 reviews" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** "Jan 8", or "Jan 8, 2025" when `instant` is more than six months from `now`. */
export function formatDate(instant, timeZone, now = Date.now()) {
  const isNear = Math.abs(getDayOffset(instant, timeZone, now)) <= 183;
  return toDateTime(instant, timeZone).toFormat(isNear ? "LLL d" : "LLL d, yyyy");
}

/** "9:00 AM", with a no-break space. That is outside GSM-7, so keep it out of text messages. */
export function formatTime(instant, timeZone) {
  return toDateTime(instant, timeZone).toFormat("h:mm\u00A0a");
}

/** "Dec 2026" */
export function formatMonth(instant, timeZone) {
  return toDateTime(instant, timeZone).toFormat("LLL yyyy");
}

/** "yesterday", "today", "tomorrow" or "Jan 8" */
export function formatDay(instant, timeZone, now = Date.now()) {
  const dayNames = { "-1": "yesterday", 0: "today", 1: "tomorrow" };
  return dayNames[getDayOffset(instant, timeZone, now)] ?? formatDate(instant, timeZone, now);
}

/** "tomorrow, 9:00 AM" or "Jan 15, 7:30 AM" */
export function formatDateTime(instant, timeZone, now = Date.now()) {
  return `${formatDay(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;
}

/** "Now", "12m", "3h", "Yesterday" or "Jan 8" */
export function formatAge(instant, timeZone, now = Date.now()) {
  const minuteCount = Math.floor((now - instant) / 60_000);
  if (minuteCount < 1) return "Now";
  if (minuteCount < 60) return `${minuteCount}m`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)}h`;
  return capitalizeText(formatDay(instant, timeZone, now));
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "2027-01": the id of the `monthlyTotals` document that counts `instant`. */
export function getMonthKey(instant, timeZone) {
  return toDateTime(instant, timeZone).toFormat("yyyy-LL");
}
