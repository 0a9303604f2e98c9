import { DateTime } from "luxon";
import {
  capitalizeText,
  formatDateTime,
  formatTime,
  toDateTime,
} from "sentby-functions/contracts/formatting.js";

// A field's value is milliseconds, except in "time" mode, where it is a wall-clock "HH:mm".
const WALL_CLOCK_FORMAT = "HH:mm";

/**
 * Returns the value as a DateTime in `zone`, or the next full hour when there is no value. Its
 * locale is fixed, because the phone's own may write "HH:mm" in digits that the server refuses.
 */
export function parseValue(value, mode, zone) {
  if (!value) return toDateTime(Date.now(), zone).plus({ hours: 1 }).startOf("hour");
  if (mode === "time")
    return DateTime.fromFormat(value, WALL_CLOCK_FORMAT, { zone, locale: "en-US" });
  return toDateTime(value, zone);
}

export function serializeValue(dateTime, mode, isEndOfDay) {
  if (mode === "time") return dateTime.toFormat(WALL_CLOCK_FORMAT);
  if (mode === "date")
    return (isEndOfDay ? dateTime.endOf("day") : dateTime.startOf("day")).toMillis();
  return dateTime.startOf("minute").toMillis();
}

/** Copies only the picked part, so that choosing a date never shifts the wall-clock time. */
export function applyPickedPart(dateTime, part, pickedDate) {
  const { year, month, day, hour, minute } = DateTime.fromJSDate(pickedDate, {
    zone: dateTime.zone,
  });
  return dateTime.set(part === "date" ? { year, month, day } : { hour, minute });
}

export function formatValue(value, mode, zone) {
  if (!value) return "";
  const dateTime = parseValue(value, mode, zone);
  if (mode === "time") return formatTime(dateTime.toMillis(), zone);
  if (mode === "date") return dateTime.toFormat("ccc, LLL d, yyyy");
  return capitalizeText(formatDateTime(value, zone));
}
