import { DateTime } from "luxon";
import { mapWeekdays, WEEKDAYS } from "sentby-functions/contracts/openingHours.js";

export const DEFAULT_SHIFT = { opensAt: "09:00", closesAt: "17:00" };
export const WORKWEEK = WEEKDAYS.slice(0, 5);
export const SUGGESTED_HOURS = mapWeekdays((weekday) =>
  WORKWEEK.includes(weekday) ? [DEFAULT_SHIFT] : [],
);

/** Adds a shift that starts an hour after the last of `shifts`. */
export function appendShift(shifts) {
  const closing = DateTime.fromISO(shifts.at(-1).closesAt, { zone: "utc", locale: "en-US" });
  const getTimeAfter = (hours) => closing.plus({ hours }).toFormat("HH:mm");
  return [...shifts, { opensAt: getTimeAfter(1), closesAt: getTimeAfter(4) }];
}

export function copyShifts(openingHours, sourceWeekday, targetWeekdays) {
  return mapWeekdays(
    (weekday) => openingHours[targetWeekdays.includes(weekday) ? sourceWeekday : weekday],
  );
}
