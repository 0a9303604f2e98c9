import { formatTimeZone, searchTimeZones } from "../../src/utils/timeZones.js";

test.each([
  ["Pacific Standard Time", "America/Los_Angeles"],
  ["EDT", "America/New_York"],
  ["boise", "America/Denver"],
  ["São Paulo", "America/Sao_Paulo"],
  ["united king", "Europe/London"],
])("finds a time zone by %s", (text, expectedName) => {
  expect(searchTimeZones(text, "US")[0].name).toBe(expectedName);
});

test("lists the country's time zones for blank text", () => {
  expect(searchTimeZones(" ", "IE")).toMatchObject([{ name: "Europe/Dublin" }]);
});

test("names a zone that is listed under another city", () => {
  expect(formatTimeZone("America/Detroit")).toBe("Eastern Time (Detroit)");
});
