import { addDuration } from "sentby-functions/core/time.js";

/** Returns a clock that follows the system clock until `setNow` or `advance` stops it. */
export function createFakeClock() {
  let fixedNow = null;
  const getNow = () => fixedNow ?? new Date();
  return {
    getNow,
    setNow(instant) {
      fixedNow = new Date(instant);
    },
    /** `duration` is a luxon duration such as `{ days: 10 }`. */
    advance(duration) {
      fixedNow = addDuration(getNow(), duration);
    },
    reset() {
      fixedNow = null;
    },
  };
}
