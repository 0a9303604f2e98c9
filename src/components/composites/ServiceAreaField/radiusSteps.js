import { getDistanceUnit } from "../../../utils/distances";

// In the country's distance unit.
const RADIUS_STEPS = [2, 5, 10, 15, 25, 40, 60, 100, 150, 250];
const DEFAULT_RADIUS = 15;

export function getDefaultRadiusKm(countryCode) {
  return DEFAULT_RADIUS * getDistanceUnit(countryCode).km;
}

/** Returns the steps on each side of `radiusKm`; one is undefined at an end of the range. */
export function getAdjacentRadii(radiusKm, countryCode) {
  const { km } = getDistanceUnit(countryCode);
  const shownRadius = Math.round(radiusKm / km);
  const smallerStep = RADIUS_STEPS.findLast((step) => step < shownRadius);
  const largerStep = RADIUS_STEPS.find((step) => step > shownRadius);
  return { smallerKm: smallerStep && smallerStep * km, largerKm: largerStep && largerStep * km };
}
