import { updateIndex } from "../recordIndex/updateIndex.js";
import { listCounters } from "../totals/counters.js";
import { getDocument } from "./documents.js";
import { createNotFoundRefusal } from "./refusals.js";

// A record is a document in a subcollection of `scope.business`. Every record write goes through
// this module, which changes the stored totals and the record index in the same transaction.

export function getBusinessReference({ services }, businessId) {
  return services.firestore.collection("businesses").doc(businessId);
}

export function getCollection(scope, collectionName) {
  return getBusinessReference(scope, scope.business.id).collection(collectionName);
}

export function findRecord(scope, collectionName, id) {
  return getDocument(scope, getCollection(scope, collectionName).doc(id));
}

/** Saves a later `findRecord` of this transaction its own round trip. */
export function preloadRecord(scope, collectionName, id) {
  scope.transaction.preload(getCollection(scope, collectionName).doc(id));
}

/** True for a record that this transaction creates, to which nothing stored can refer yet. */
export function isNewRecord(scope, collectionName, id) {
  return scope.transaction?.isCreating(getCollection(scope, collectionName).doc(id)) ?? false;
}

export async function requireRecord(scope, collectionName, id) {
  const record = await findRecord(scope, collectionName, id);
  if (!record) throw createNotFoundRefusal();
  return record;
}

function incrementCounters(scope, collectionName, record, amount) {
  const businessPath = getBusinessReference(scope, scope.business.id).path;
  for (const [documentPath, fieldPath] of listCounters(collectionName, record)) {
    const reference = scope.services.firestore.doc(`${businessPath}/${documentPath}`);
    scope.transaction.increment(reference, fieldPath, amount);
  }
}

/** Creates a record and returns it. Without `id` in `fields`, the id is generated. */
export function createRecord(scope, collectionName, { id, ...fields }) {
  const collection = getCollection(scope, collectionName);
  const reference = id ? collection.doc(id) : collection.doc();
  const record = { ...fields, id: reference.id };
  scope.transaction.create(reference, fields);
  incrementCounters(scope, collectionName, record, 1);
  updateIndex(scope, collectionName, null, record);
  return record;
}

/** Applies top-level `changes` to `record`, which this transaction read, and returns the result. */
export function updateRecord(scope, collectionName, record, changes) {
  const updatedRecord = { ...record, ...changes };
  scope.transaction.update(getCollection(scope, collectionName).doc(record.id), changes);
  incrementCounters(scope, collectionName, record, -1);
  incrementCounters(scope, collectionName, updatedRecord, 1);
  updateIndex(scope, collectionName, record, updatedRecord);
  return updatedRecord;
}

export function deleteRecord(scope, collectionName, record) {
  scope.transaction.delete(getCollection(scope, collectionName).doc(record.id));
  incrementCounters(scope, collectionName, record, -1);
  updateIndex(scope, collectionName, record, null);
}
