/** Version 2 has the record index, and derives each invitation's id from its contact. */
export const CURRENT_FORMAT_VERSION = 2;

/** A business without `formatVersion` is at version 1, whose records are found by queries. */
export function isMigrated(business) {
  return business.formatVersion === CURRENT_FORMAT_VERSION;
}
