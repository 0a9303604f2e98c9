import { queryDocuments } from "../core/documents.js";
import { createRecord, getCollection, isNewRecord, updateRecord } from "../core/records.js";

function buildDealSaveQuery(scope, { contentId, customerId }) {
  return getCollection(scope, "dealSaves")
    .where("contentId", "==", contentId)
    .where("customerId", "==", customerId)
    .limit(1);
}

export function preloadDealSave(scope, ids) {
  scope.transaction.preloadQuery(buildDealSaveQuery(scope, ids));
}

export async function hasSavedDeal(scope, ids) {
  if (isNewRecord(scope, "customers", ids.customerId)) return false;
  return (await queryDocuments(scope, buildDealSaveQuery(scope, ids))).length > 0;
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
