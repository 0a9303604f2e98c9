import { capitalizeText, toDateTime } from "./formatting.js";

// `openingHours` maps each weekday to its shifts, `{ opensAt, closesAt }` in wall-clock "HH:mm".
// A shift whose `closesAt` is not after its `opensAt` ends on the next day.

export const WEEKDAYS = [
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
  "sunday",
];
export const MAX_SHIFTS_PER_DAY = 3;
export const ALL_DAY_SHIFT = { opensAt: "00:00", closesAt: "00:00" };

const MINUTES_PER_DAY = 24 * 60;

/** Returns opening hours in which each day has the shifts `getShifts(weekday)`. */
export function mapWeekdays(getShifts) {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, getShifts(weekday)]));
}

function parseMinutes(time) {
  const [hour, minute] = time.split(":").map(Number);
  return hour * 60 + minute;
}

function formatMinutes(minutes) {
  return toDateTime(minutes * 60_000, "utc").toFormat(minutes % 60 === 0 ? "h a" : "h:mm a");
}

function formatClosingMinutes(minutes) {
  return minutes % MINUTES_PER_DAY === 0 ? "midnight" : formatMinutes(minutes);
}

export function isAllDay({ opensAt, closesAt }) {
  return opensAt === ALL_DAY_SHIFT.opensAt && closesAt === ALL_DAY_SHIFT.closesAt;
}

export function isPastMidnight({ opensAt, closesAt }) {
  return closesAt <= opensAt && closesAt !== "00:00";
}

/** "8 AM – 5:30 PM" or "Open 24 hours" */
function formatShift(shift) {
  if (isAllDay(shift)) return "Open 24 hours";
  const opensText = formatMinutes(parseMinutes(shift.opensAt));
  return `${opensText} – ${formatClosingMinutes(parseMinutes(shift.closesAt))}`;
}

/** Returns one text for each shift, or "Closed". */
export function listShiftTexts(shifts) {
  return shifts.length === 0 ? ["Closed"] : shifts.map(formatShift);
}

/** Returns `{ weekday, name, shiftTexts, isToday }` for each day, from Monday. */
export function listDayRows({ openingHours, timeZone }, now) {
  const today = WEEKDAYS[toDateTime(now, timeZone).weekday - 1];
  return WEEKDAYS.map((weekday) => ({
    weekday,
    name: capitalizeText(weekday),
    shiftTexts: listShiftTexts(openingHours[weekday]),
    isToday: weekday === today,
  }));
}

/** Returns the shifts of `dayCount` days in order, in minutes from 00:00 on a Monday, day 0. */
function listIntervals(openingHours, firstDayIndex, dayCount) {
  const dayIndexes = Array.from({ length: dayCount }, (_, offset) => firstDayIndex + offset);
  return dayIndexes
    .flatMap((dayIndex) => {
      const weekday = WEEKDAYS.at(dayIndex % WEEKDAYS.length);
      return openingHours[weekday].map((shift) => {
        const closingDayIndex = shift.closesAt <= shift.opensAt ? dayIndex + 1 : dayIndex;
        const start = dayIndex * MINUTES_PER_DAY + parseMinutes(shift.opensAt);
        const end = closingDayIndex * MINUTES_PER_DAY + parseMinutes(shift.closesAt);
        return { weekday, dayIndex, shift, start, end };
      });
    })
    .sort((first, second) => first.start - second.start);
}

function formatOverlap(earlier, later) {
  const [earlierDay, laterDay] = [earlier.weekday, later.weekday].map(capitalizeText);
  if (earlierDay === laterDay) {
    const [earlierText, laterText] = [earlier.shift, later.shift].map(formatShift);
    return `${laterDay}’s hours overlap: ${earlierText} and ${laterText}.`;
  }
  return `${laterDay} opens at ${formatMinutes(later.start)}, but ${earlierDay}’s hours run until ${formatMinutes(earlier.end)}.`;
}

/** Returns `{ weekday, message }` for the first shift that opens before another closes, or null. */
export function findOverlap(openingHours) {
  // The eighth day is Monday again, which Sunday night can run into.
  const intervals = listIntervals(openingHours, 0, 8);
  const earlierIndex = intervals.findIndex(({ end }, index) => intervals[index + 1]?.start < end);
  if (earlierIndex === -1) return null;
  const [earlier, later] = intervals.slice(earlierIndex);
  return { weekday: later.weekday, message: formatOverlap(earlier, later) };
}

function formatOpenText(closingMinute, nowMinute) {
  const remainingMinutes = closingMinute - nowMinute;
  if (remainingMinutes >= MINUTES_PER_DAY) return "Open 24 hours";
  // "Until 2 AM" plainly means tonight, but "until 4 PM", said at 5 PM, needs its day.
  const nextDayStart = (Math.floor(nowMinute / MINUTES_PER_DAY) + 1) * MINUTES_PER_DAY;
  const isTomorrow = closingMinute >= nextDayStart + 6 * 60;
  return `Open until ${formatClosingMinutes(closingMinute)}${isTomorrow ? " tomorrow" : ""}`;
}

function formatOpeningText({ weekday, dayIndex, start }, todayIndex) {
  const dayName = capitalizeText(weekday);
  const dayTexts = { 0: "Opens", 1: "Opens tomorrow", 7: `Opens next ${dayName}` };
  return `${dayTexts[dayIndex - todayIndex] ?? `Opens ${dayName}`} at ${formatMinutes(start)}`;
}

/**
 * Returns `{ isOpen, text }` at `now`, or null for a business without hours. Comparing wall-clock
 * minutes, not instants, keeps the hours right on the days when daylight saving changes.
 */
export function getOpenStatus({ openingHours, timeZone }, now) {
  if (!openingHours) return null;
  const { weekday, hour, minute } = toDateTime(now, timeZone);
  const todayIndex = weekday - 1;
  const nowMinute = todayIndex * MINUTES_PER_DAY + hour * 60 + minute;
  // From yesterday, whose last shift may still run, to this weekday next week.
  const intervals = listIntervals(openingHours, todayIndex - 1, 9).filter(
    ({ end }) => end > nowMinute,
  );

  if (intervals.length === 0) return { isOpen: false, text: "Closed" };
  if (intervals[0].start > nowMinute) {
    return { isOpen: false, text: formatOpeningText(intervals[0], todayIndex) };
  }
  // Shifts that touch are one stretch of open time.
  const lastInterval = intervals.find(({ end }, index) => intervals[index + 1]?.start !== end);
  return { isOpen: true, text: formatOpenText(lastInterval.end, nowMinute) };
}
