import { formatCount } from "sentby-functions/contracts/formatting.js";

export const KM_PER_LATITUDE_DEGREE = 111.2;
const MILE = { km: 1.609344, singular: "mile", plural: "miles" };
const KILOMETER = { km: 1, singular: "km", plural: "km" };

export function getDistanceUnit(countryCode) {
  return countryCode === "US" || countryCode === "GB" ? MILE : KILOMETER;
}

/** "15 miles" or "25 km", and never less than 1. */
export function formatDistance(distanceKm, countryCode) {
  const { km, singular, plural } = getDistanceUnit(countryCode);
  return formatCount(Math.max(Math.round(distanceKm / km), 1), singular, plural);
}

/** Projects `position` onto a plane at `origin`, which is accurate for a few hundred kilometers. */
export function getOffsetKm(origin, position) {
  const longitudeDelta = ((position.lng - origin.lng + 540) % 360) - 180;
  const east = longitudeDelta * KM_PER_LATITUDE_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  const north = (position.lat - origin.lat) * KM_PER_LATITUDE_DEGREE;
  return { east, north, distance: Math.hypot(east, north) };
}
