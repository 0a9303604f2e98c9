import { collection, limit, orderBy, query, Timestamp, where } from "firebase/firestore";

const DEFAULT_PAGE_SIZE = 20;

// A list query is the plain object
// `{ path, where?, orderBy?, pageSize?, prefetchRowCount?, isTransient? }`.

/** Returns the key of the list's rows in `savedData.lists`. */
export function getListKey(listQuery) {
  return JSON.stringify([listQuery.path, listQuery.where, listQuery.orderBy, listQuery.pageSize]);
}

export function getPageSize(listQuery) {
  return listQuery.pageSize ?? DEFAULT_PAGE_SIZE;
}

export function buildFirestoreQuery(firestore, listQuery, rowLimit) {
  return query(
    collection(firestore, listQuery.path),
    ...(listQuery.where ?? []).map((condition) => where(...condition)),
    ...(listQuery.orderBy ?? []).map((order) => orderBy(...order)),
    limit(rowLimit),
  );
}

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== "object") return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, fieldValue]) => [name, convertTimestamps(fieldValue)]),
  );
}

/** Returns `{ id, ...fields }` with times in milliseconds, or null for a missing document. */
export function readSnapshot(snapshot) {
  return snapshot.exists() ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;
}
