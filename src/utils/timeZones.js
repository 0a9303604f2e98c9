import { rawTimeZones } from "@vvo/tzdb";
import { foldText } from "sentby-functions/contracts/text.js";

// Hermes has no Intl.supportedValuesOf, so the zones and their names come from @vvo/tzdb. An entry
// stands for a `group` of IANA names that keep the same time in one country.

function getCityName(timeZoneName) {
  return timeZoneName.split("/").at(-1).replaceAll("_", " ");
}

/** Returns the entry that covers the IANA name `timeZoneName`, or undefined. */
export function findTimeZone(timeZoneName) {
  return (
    rawTimeZones.find(({ name }) => name === timeZoneName) ??
    rawTimeZones.find(({ group }) => group.includes(timeZoneName))
  );
}

/** "Pacific Time (Los Angeles)" */
export function formatTimeZone(timeZoneName) {
  const zone = findTimeZone(timeZoneName);
  const cityName = getCityName(timeZoneName);
  return zone ? `${zone.alternativeName} (${cityName})` : cityName;
}

function getSearchText(zone) {
  const { alternativeName, countryName, abbreviation, dstAbbreviation, mainCities, group } = zone;
  const names = [alternativeName, countryName, abbreviation, dstAbbreviation, ...mainCities];
  return ` ${foldText([...names, ...group.map(getCityName)].join(" "))}`;
}

const searchTextsByZone = new Map();

function matchesWords(zone, words) {
  if (!searchTextsByZone.has(zone)) searchTextsByZone.set(zone, getSearchText(zone));
  return words.every((word) => searchTextsByZone.get(zone).includes(` ${word}`));
}

/**
 * Finds zones by name, abbreviation, city or country, with those of `countryCode` first. Blank
 * `text` lists that country's zones.
 */
export function searchTimeZones(text, countryCode) {
  const isLocal = (zone) => zone.countryCode === countryCode;
  // The listed names leave these words out: "Pacific Time", not "Pacific Standard Time".
  const words = foldText(text)
    .split(" ")
    .filter((word) => !["", "standard", "daylight", "zone"].includes(word));
  if (words.length === 0) return rawTimeZones.filter(isLocal);
  const matches = rawTimeZones.filter((zone) => matchesWords(zone, words));
  return [...matches.filter(isLocal), ...matches.filter((zone) => !isLocal(zone))];
}
