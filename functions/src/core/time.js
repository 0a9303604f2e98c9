import { DateTime } from "luxon";

/** Adds a luxon `duration`, such as `{ days: 14 }`, in UTC. Amounts may be negative. */
export function addDuration(date, duration) {
  return DateTime.fromJSDate(date, { zone: "utc" }).plus(duration).toJSDate();
}
