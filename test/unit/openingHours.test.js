import { DateTime } from "luxon";
import {
  findOverlap,
  getOpenStatus,
  mapWeekdays,
} from "sentby-functions/contracts/openingHours.js";

const TIME_ZONE = "America/Los_Angeles";

/** `rangesByWeekday` has texts such as "08:00-12:00 13:00-18:00". Other days are closed. */
function createHours(rangesByWeekday) {
  return mapWeekdays((weekday) =>
    (rangesByWeekday[weekday]?.split(" ") ?? []).map((range) => {
      const [opensAt, closesAt] = range.split("-");
      return { opensAt, closesAt };
    }),
  );
}

function getStatusText(rangesByWeekday, isoTime) {
  const now = DateTime.fromISO(isoTime, { zone: TIME_ZONE }).toJSDate();
  return getOpenStatus({ openingHours: createHours(rangesByWeekday), timeZone: TIME_ZONE }, now)
    .text;
}

// January 11, 2027 is a Monday.
describe("getOpenStatus", () => {
  const week = {
    monday: "08:00-12:00 13:30-18:00",
    tuesday: "08:00-18:00",
    friday: "18:00-00:00",
    sunday: "20:00-02:00",
  };

  test.each([
    ["before opening", "2027-01-11T07:59", "Opens at 8 AM"],
    ["at the opening minute", "2027-01-12T08:00", "Open until 6 PM"],
    ["between split shifts", "2027-01-11T12:15", "Opens at 1:30 PM"],
    ["at the closing minute", "2027-01-11T18:00", "Opens tomorrow at 8 AM"],
    ["before closed days", "2027-01-12T19:00", "Opens Friday at 6 PM"],
    ["in a shift that ends at midnight", "2027-01-15T23:59", "Open until midnight"],
    ["before midnight in a night shift", "2027-01-17T23:00", "Open until 2 AM"],
    ["on Monday in Sunday's night shift", "2027-01-18T01:00", "Open until 2 AM"],
  ])("describes the status %s", (_, isoTime, expectedText) => {
    expect(getStatusText(week, isoTime)).toBe(expectedText);
  });

  test("joins shifts that touch at midnight", () => {
    const ranges = { monday: "18:00-00:00", tuesday: "00:00-03:00" };

    expect(getStatusText(ranges, "2027-01-11T20:00")).toBe("Open until 3 AM");
  });

  test("names tomorrow for a closing time after the night", () => {
    expect(getStatusText({ monday: "16:00-16:00" }, "2027-01-11T17:00")).toBe(
      "Open until 4 PM tomorrow",
    );
  });

  test("has no closing time when every day is open all day", () => {
    const ranges = mapWeekdays(() => "00:00-00:00");

    expect(getStatusText(ranges, "2027-01-17T23:59")).toBe("Open 24 hours");
  });

  test("names next week when today's only shift has ended", () => {
    expect(getStatusText({ monday: "08:00-12:00" }, "2027-01-11T13:00")).toBe(
      "Opens next Monday at 8 AM",
    );
  });

  test("is closed when every day is closed", () => {
    expect(getStatusText({}, "2027-01-11T13:00")).toBe("Closed");
  });

  test.each([
    ["2027-03-14T01:59-08:00", "Open until 3 AM"],
    ["2027-03-14T03:00-07:00", "Opens at 9 AM"],
    ["2027-03-14T09:00-07:00", "Open until 5 PM"],
    ["2027-11-07T02:30-08:00", "Open until 3 AM"],
    ["2027-11-07T08:30-08:00", "Opens at 9 AM"],
    ["2027-11-07T16:30-08:00", "Open until 5 PM"],
  ])("follows the wall clock across a daylight-saving change at %s", (isoTime, expectedText) => {
    const ranges = { saturday: "22:00-03:00", sunday: "09:00-17:00" };

    expect(getStatusText(ranges, isoTime)).toBe(expectedText);
  });

  test("returns null without opening hours", () => {
    expect(getOpenStatus({ openingHours: null, timeZone: TIME_ZONE }, new Date())).toBeNull();
  });
});

describe("findOverlap", () => {
  test("names two shifts of one day, in any input order", () => {
    expect(findOverlap(createHours({ tuesday: "12:00-17:00 08:00-13:00" }))).toEqual({
      weekday: "tuesday",
      message: "Tuesday’s hours overlap: 8 AM – 1 PM and 12 PM – 5 PM.",
    });
  });

  test("finds Sunday night running into Monday", () => {
    expect(findOverlap(createHours({ sunday: "20:00-09:00", monday: "08:00-17:00" }))).toEqual({
      weekday: "monday",
      message: "Monday opens at 8 AM, but Sunday’s hours run until 9 AM.",
    });
  });

  test("accepts shifts that touch", () => {
    const ranges = { monday: "08:00-12:00 12:00-02:00", tuesday: "02:00-10:00" };

    expect(findOverlap(createHours(ranges))).toBeNull();
  });
});
