import { compact, intersection, noop, uniq } from "es-toolkit";
import { getDocuments, queryDocuments } from "../core/documents.js";
import { requireRecord } from "../core/records.js";
import { isMigrated } from "../migrations/formatVersion.js";
import { getIndexReference } from "./indexDocuments.js";
import { hashContact } from "./indexEntries.js";

// A `lookup` is `{ collectionName, keys, contacts?, query }`. It selects the records that have one
// of `keys` and, if given, one of `contacts`. `query` finds them where the index cannot.

/** Returns the ids that `lookup` selects, or null if the index does not list them all. */
export async function lookUpIds(scope, { collectionName, keys, contacts }) {
  if (!isMigrated(scope.business)) return null;
  const references = keys.map((key) => getIndexReference(scope, key));
  const indexDocuments = compact(await getDocuments(scope, references));
  if (indexDocuments.some(({ isOverflowing }) => isOverflowing)) return null;
  const contactHashes = contacts?.map(hashContact);
  const entries = indexDocuments
    .flatMap((indexDocument) => indexDocument.entries)
    .filter((entry) => entry.collectionName === collectionName)
    .filter((entry) => !contacts || intersection(entry.contactHashes, contactHashes).length > 0);
  return uniq(entries.map(({ id }) => id));
}

/**
 * Returns the records that `lookup` selects. If the index lists several, `query` runs instead, so
 * that its filters and limit reduce the reads. The caller applies those filters to a single record.
 * `preloadRelatedRecords(id)` can add documents to the round trip that fetches a single record.
 */
export async function lookUpRecords(scope, lookup, preloadRelatedRecords = noop) {
  const ids = await lookUpIds(scope, lookup);
  if (ids === null || ids.length > 1) return queryDocuments(scope, lookup.query);
  if (ids.length === 0) return [];
  preloadRelatedRecords(ids[0]);
  return [await requireRecord(scope, lookup.collectionName, ids[0])];
}
