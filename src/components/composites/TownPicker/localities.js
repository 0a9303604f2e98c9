import { getOffsetKm } from "../../../utils/distances";
import { findNearestTown } from "../../../utils/towns";

const MAX_TOWN_DISTANCE_KM = 80;

// A locality is `{ lat, lng, townName, timeZone, countryCode }`.

export function createTownLocality({ name, region, regionCode, lat, lng, timeZone, countryCode }) {
  const townName = [name, regionCode ?? region].filter(Boolean).join(", ");
  return { lat, lng, townName, timeZone, countryCode };
}

/** Rounds to about 1 km, because many small businesses are run from a home. */
function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** Far from every listed town, `townName` is null and the device's `locale` supplies the rest. */
export function createPositionLocality(position, { towns, locale }) {
  const town = findNearestTown(towns, position);
  const isNearTown = getOffsetKm(position, town).distance <= MAX_TOWN_DISTANCE_KM;
  const details = isNearTown
    ? createTownLocality(town)
    : { townName: null, timeZone: locale.getTimeZone(), countryCode: locale.getCountryCode() };
  return { ...details, ...roundPosition(position) };
}
