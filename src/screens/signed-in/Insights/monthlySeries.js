import { getMonthKey, toDateTime } from "sentby-functions/contracts/formatting.js";
import { STAR_VALUES, summarizeRatings } from "sentby-functions/contracts/ratings.js";

export const MAX_MONTH_COUNT = 12;

const CHANNELS = ["sms", "email", "qr"];
const STAGE_NAMES = ["sent", "opened", "answered"];

/** Returns `{ key, label, name }` for the last 12 months, ending with that of `now`. */
export function listMonths(now, timeZone) {
  const currentMonth = toDateTime(now, timeZone).startOf("month");
  return Array.from({ length: MAX_MONTH_COUNT }, (_, index) => {
    const month = currentMonth.minus({ months: MAX_MONTH_COUNT - 1 - index });
    return {
      key: getMonthKey(month.toMillis(), timeZone),
      label: month.toFormat("LLL"),
      name: month.toFormat("LLLL yyyy"),
    };
  });
}

function sumBy(items, getCount) {
  return items.reduce((sum, item) => sum + (getCount(item) ?? 0), 0);
}

function sumCounts(countMaps, keys) {
  return Object.fromEntries(keys.map((key) => [key, sumBy(countMaps, (counts) => counts?.[key])]));
}

/** Adds up `documents` of totals, in which an absent count is zero. */
export function sumTotals(documents) {
  const channels = CHANNELS.map((channel) => ({
    channel,
    ...sumCounts(
      documents.map(({ requestCounts }) => requestCounts?.[channel]),
      STAGE_NAMES,
    ),
  }));
  return {
    ...summarizeRatings(
      sumCounts(
        documents.map(({ starCounts }) => starCounts),
        STAR_VALUES,
      ),
    ),
    referralCount: sumBy(documents, ({ referralCount }) => referralCount),
    requests: sumCounts(channels, STAGE_NAMES),
    channels,
  };
}

/** Returns the `sumTotals` of the last `monthCount` months, and in `months` that of each one. */
export function buildMonthlySeries(documents, { now, timeZone, monthCount }) {
  const months = listMonths(now, timeZone).slice(-monthCount);
  const sumMonths = (selectedMonths) =>
    sumTotals(documents.filter(({ id }) => selectedMonths.some(({ key }) => key === id)));
  return {
    ...sumMonths(months),
    months: months.map((month) => ({ ...month, ...sumMonths([month]) })),
  };
}

export function formatAnswerRate({ sent, answered }) {
  return sent === 0 ? "–" : `${Math.round((100 * answered) / sent)}%`;
}
