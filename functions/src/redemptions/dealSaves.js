import { queryDocuments } from "../core/documents.js";
import { createRecord, getCollection, isNewRecord, updateRecord } from "../core/records.js";
import { preloadIndexDocuments } from "../recordIndex/indexDocuments.js";
import { lookUpIds } from "../recordIndex/lookups.js";

export function preloadDealSave(scope, { contentId, customerId }) {
  preloadIndexDocuments(scope, { contentId, customerId });
}

export async function hasSavedDeal(scope, { contentId, customerId }) {
  if (isNewRecord(scope, "customers", customerId)) return false;
  const keys = [{ contentId, customerId }];
  const ids = await lookUpIds(scope, { collectionName: "dealSaves", keys });
  if (ids) return ids.length > 0;
  const query = getCollection(scope, "dealSaves")
    .where("contentId", "==", contentId)
    .where("customerId", "==", customerId)
    .limit(1);
  return (await queryDocuments(scope, query)).length > 0;
}

export function createDealSaveRecord(scope, deal, customer) {
  createRecord(scope, "dealSaves", {
    contentId: deal.id,
    contentTitle: deal.title,
    customerId: customer.id,
    customerName: customer.name,
    savedAt: scope.now,
  });
  updateRecord(scope, "customers", customer, { lastActivityAt: scope.now });
}

/** Does nothing if `customer` has already saved `deal`. */
export async function storeDealSave(scope, deal, customer) {
  if (await hasSavedDeal(scope, { contentId: deal.id, customerId: customer.id })) return;
  createDealSaveRecord(scope, deal, customer);
}
