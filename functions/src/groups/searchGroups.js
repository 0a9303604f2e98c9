import { sortBy, uniqBy } from "es-toolkit";
import { distanceBetween, geohashQueryBounds } from "geofire-common";
import { queryDocuments } from "../core/documents.js";
import { getGroupCollection, getPublicGroup } from "./groupRecords.js";

const GROUP_SEARCH_RADIUS_KM = 50;

// A geohash range is not ordered by distance. The small search keeps the closest groups in the
// result when the large one reaches its limit.
const SEARCHES = [
  { radiusKm: 4, maxCount: 12 },
  { radiusKm: GROUP_SEARCH_RADIUS_KM, maxCount: 28 },
];

/** Returns at most `maxCount` groups from the geohash cells that cover the circle. */
async function listCandidateGroups(scope, center, { radiusKm, maxCount }) {
  const groups = [];
  for (const [start, end] of geohashQueryBounds(center, radiusKm * 1000)) {
    if (groups.length === maxCount) break;
    const query = getGroupCollection(scope).orderBy("geohash").startAt(start).endAt(end);
    groups.push(...(await queryDocuments(scope, query.limit(maxCount - groups.length))));
  }
  return groups;
}

/** Returns the groups within `GROUP_SEARCH_RADIUS_KM` of `input.position`, nearest first. */
export async function searchGroups(scope) {
  const center = [scope.input.position.lat, scope.input.position.lng];
  const candidateLists = await Promise.all(
    SEARCHES.map((search) => listCandidateGroups(scope, center, search)),
  );
  const groups = uniqBy(candidateLists.flat(), ({ id }) => id)
    .map((group) => ({
      ...getPublicGroup(group),
      distanceKm: distanceBetween(center, [group.area.lat, group.area.lng]),
    }))
    .filter(({ distanceKm }) => distanceKm <= GROUP_SEARCH_RADIUS_KM);
  return { groups: sortBy(groups, ["distanceKm"]) };
}
