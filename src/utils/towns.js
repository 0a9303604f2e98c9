import { getOffsetKm } from "./distances";

const DEFAULT_RESULT_LIMIT = 20;
const EXPANSION_BY_ABBREVIATION = new Map([
  ["st", "saint"],
  ["ft", "fort"],
  ["mt", "mount"],
]);
const MATCH_RANK = { strong: 0, weak: 1, none: 2 };

const searchIndexByTownList = new WeakMap();

function splitWords(text) {
  const unaccentedText = text.normalize("NFD").replace(/[\u0300-\u036f'’]/g, "");
  return unaccentedText.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** Keys have no separators, so that "La Salle" and "LaSalle" are equal. */
function createNameKey(words) {
  return words.map((word) => EXPANSION_BY_ABBREVIATION.get(word) ?? word).join("");
}

function getSearchIndex(towns) {
  if (!searchIndexByTownList.has(towns)) {
    const entries = towns.map((town) => ({ town, nameKey: createNameKey(splitWords(town.name)) }));
    searchIndexByTownList.set(towns, entries);
  }
  return searchIndexByTownList.get(towns);
}

function parseQuery(words) {
  return {
    // The last word may be unfinished: "st" starts both "Saint Paul" and "Stamford".
    namePrefixes: [createNameKey(words), createNameKey(words.slice(0, -1)) + words.at(-1)],
    // Every way to read the words as a name followed by a region.
    regionSplits: words.slice(1).map((_, index) => ({
      namePrefix: createNameKey(words.slice(0, index + 1)),
      regionPrefix: words.slice(index + 1).join(""),
    })),
  };
}

function isInRegion(town, regionPrefix) {
  return (
    town.regionCode?.toLowerCase() === regionPrefix ||
    splitWords(town.region).join("").startsWith(regionPrefix)
  );
}

function getMatchRank({ town, nameKey }, { namePrefixes, regionSplits }) {
  if (namePrefixes.some((prefix) => nameKey.startsWith(prefix))) return MATCH_RANK.strong;
  const split = regionSplits.findLast(
    ({ namePrefix, regionPrefix }) =>
      nameKey.startsWith(namePrefix) && isInRegion(town, regionPrefix),
  );
  if (!split) return MATCH_RANK.none;
  // A partial name is weak: "san f" means San Francisco more often than Sanford, Florida.
  return nameKey === split.namePrefix ? MATCH_RANK.strong : MATCH_RANK.weak;
}

/**
 * Finds towns by name prefix, optionally followed by a region name or code ("Portland, OR").
 * Towns in `countryCode` come first, and then larger towns.
 */
export function searchTowns(towns, text, { countryCode, limit = DEFAULT_RESULT_LIMIT } = {}) {
  const words = splitWords(text);
  if (words.length === 0) return [];
  const query = parseQuery(words);
  const getCountryRank = (town) => Number(town.countryCode !== countryCode);

  const matches = [];
  for (const entry of getSearchIndex(towns)) {
    const rank = getMatchRank(entry, query);
    if (rank !== MATCH_RANK.none) matches.push({ town: entry.town, rank });
  }
  return matches
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        getCountryRank(first.town) - getCountryRank(second.town) ||
        second.town.population - first.town.population,
    )
    .slice(0, limit)
    .map(({ town }) => town);
}

/** The closest town to `position`, however far away it is; null for an empty list. */
export function findNearestTown(towns, position) {
  let nearestTown = null;
  let nearestDistance = Infinity;
  for (const town of towns) {
    const { distance } = getOffsetKm(position, town);
    if (distance < nearestDistance) {
      nearestTown = town;
      nearestDistance = distance;
    }
  }
  return nearestTown;
}
