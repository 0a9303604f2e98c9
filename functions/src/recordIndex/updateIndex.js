import { differenceWith, isEqual } from "es-toolkit";
import { getIndexReference } from "./indexDocuments.js";
import { listIndexEntries } from "./indexEntries.js";

/** An import chunk rewrites up to 400 index documents, which must fit in one commit request. */
export const MAX_INDEX_ENTRY_COUNT = 30;

/** Returns the new index document, or null if it would be empty. */
function replaceEntry(indexDocument, { collectionName, id }, addedEntries) {
  if (indexDocument?.isOverflowing) return indexDocument;
  const otherEntries = (indexDocument?.entries ?? []).filter(
    (entry) => entry.collectionName !== collectionName || entry.id !== id,
  );
  const entries = [...otherEntries, ...addedEntries];
  if (entries.length > MAX_INDEX_ENTRY_COUNT) return { isOverflowing: true };
  return entries.length > 0 ? { entries } : null;
}

function transformIndexDocument(scope, key, transformFields) {
  const { services, business, transaction } = scope;
  // No stored key contains the id of a customer that this transaction creates.
  const isNew =
    Boolean(key.customerId) &&
    transaction.isCreating(
      services.firestore.doc(`businesses/${business.id}/customers/${key.customerId}`),
    );
  transaction.transform(getIndexReference(scope, key), transformFields, { isNew });
}

/** Indexes a change from `oldRecord` to `newRecord`. Either is null if the record does not exist. */
export function updateIndex(scope, collectionName, oldRecord, newRecord) {
  const oldEntries = listIndexEntries(collectionName, oldRecord);
  const newEntries = listIndexEntries(collectionName, newRecord);
  for (const { key, entry } of differenceWith(oldEntries, newEntries, isEqual)) {
    transformIndexDocument(scope, key, (fields) => replaceEntry(fields, entry, []));
  }
  for (const { key, entry } of differenceWith(newEntries, oldEntries, isEqual)) {
    transformIndexDocument(scope, key, (fields) => replaceEntry(fields, entry, [entry]));
  }
}
