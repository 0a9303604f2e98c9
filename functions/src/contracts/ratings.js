export const STAR_VALUES = [1, 2, 3, 4, 5];

/** `starCounts` maps a star value to its review count. `average` is null without reviews. */
export function summarizeRatings(starCounts = {}) {
  let reviewCount = 0;
  let starSum = 0;
  for (const stars of STAR_VALUES) {
    reviewCount += starCounts[stars] ?? 0;
    starSum += stars * (starCounts[stars] ?? 0);
  }
  const average = reviewCount === 0 ? null : Math.round((starSum / reviewCount) * 10) / 10;
  return { reviewCount, average };
}
