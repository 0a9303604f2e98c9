import { readFileSync } from "node:fs";

import { formatTownList, parseTownList } from "../../src/utils/townList.js";
import { findNearestTown, searchTowns } from "../../src/utils/towns.js";

const townListText = readFileSync(new URL("../../src/assets/towns.tsv", import.meta.url), "utf8");
const towns = parseTownList(townListText);

const formatLabel = (town) => `${town.name}, ${town.region}`;
const searchLabels = (text, countryCode = "US") =>
  searchTowns(towns, text, { countryCode }).map(formatLabel);

describe("the bundled town list", () => {
  test("gives every town a unique id", () => {
    expect(new Set(towns.map((town) => town.id)).size).toBe(towns.length);
  });

  test("has only time zones that Intl accepts", () => {
    for (const timeZone of new Set(towns.map((town) => town.timeZone))) {
      expect(() => new Intl.DateTimeFormat("en-US", { timeZone })).not.toThrow();
    }
  });

  test("parses without losing a field", () => {
    expect(formatTownList(towns) === townListText).toBe(true);
  });
});

describe("searchTowns", () => {
  test.each([
    ["Portland, OR", "Portland, Oregon"],
    ["portland maine", "Portland, Maine"],
    ["  PORTLAND ,me ", "Portland, Maine"],
    ["portl", "Portland, Oregon"],
    ["New York, NY", "New York City, New York"],
    ["Billings MT", "Billings, Montana"],
    ["charleston west virginia", "Charleston, West Virginia"],
    ["Toronto, ON", "Toronto, Ontario"],
    ["montreal qc", "Montréal, Quebec"],
    ["coeur d’alene", "Coeur d'Alene, Idaho"],
    ["winston salem", "Winston-Salem, North Carolina"],
    ["saint louis", "St. Louis, Missouri"],
    ["st. paul", "Saint Paul, Minnesota"],
    ["ft worth", "Fort Worth, Texas"],
    ["mt vernon wa", "Mount Vernon, Washington"],
    ["san f", "San Francisco, California"],
  ])("ranks the intended town first for %j", (text, expectedLabel) => {
    expect(searchLabels(text)[0]).toBe(expectedLabel);
  });

  test("reads an unfinished last word as a prefix as well as an abbreviation", () => {
    expect(searchLabels("st")).toEqual(
      expect.arrayContaining(["Stockton, California", "Saint Paul, Minnesota"]),
    );
  });

  test("ranks towns in the given country before larger towns abroad", () => {
    expect(searchLabels("London", "CA").slice(0, 1)).toEqual(["London, Ontario"]);
  });

  test.each(["", " , ", "🏠", "zzzzqq"])("finds nothing for %j", (text) => {
    expect(searchLabels(text)).toEqual([]);
  });

  test("returns at most `limit` towns", () => {
    expect(searchTowns(towns, "s", { limit: 5 })).toHaveLength(5);
  });
});

describe("findNearestTown", () => {
  test("returns the town closest to the position", () => {
    const town = findNearestTown(towns, { lat: 43.66, lng: -70.26 });

    expect(formatLabel(town)).toBe("Portland, Maine");
  });

  test("measures across the antimeridian", () => {
    const candidates = [
      { id: "far", lat: 0, lng: 170 },
      { id: "near", lat: 0, lng: -179 },
    ];

    expect(findNearestTown(candidates, { lat: 0, lng: 179 }).id).toBe("near");
  });
});
