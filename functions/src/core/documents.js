import { isPlainObject, mapValues } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return isPlainObject(value) ? mapValues(value, convertTimestamps) : value;
}

/** Returns `{ id, ...fields }` with Dates in place of Timestamps, or null for a missing document. */
export function readSnapshot(snapshot) {
  return snapshot.exists ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;
}

// The functions below read through `scope.transaction` when the scope has one.

export async function getDocuments({ services, transaction }, references) {
  if (references.length === 0) return [];
  const snapshots = await (transaction ?? services.firestore).getAll(...references);
  return snapshots.map(readSnapshot);
}

export async function getDocument(scope, reference) {
  const [document] = await getDocuments(scope, [reference]);
  return document;
}

export async function queryDocuments({ transaction }, query) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(readSnapshot);
}
