import { queryDocuments } from "../core/documents.js";
import { createRecord, getCollection, updateRecord } from "../core/records.js";

export async function hasSavedDeal(scope, { contentId, customerId }) {
  const query = getCollection(scope, "dealSaves")
    .where("contentId", "==", contentId)
    .where("customerId", "==", customerId)
    .limit(1);
  return (await queryDocuments(scope, query)).length > 0;
}

/** Does nothing if `customer` has already saved `deal`. */
export async function storeDealSave(scope, deal, customer) {
  const ids = { contentId: deal.id, customerId: customer.id };
  if (await hasSavedDeal(scope, ids)) return;
  createRecord(scope, "dealSaves", {
    ...ids,
    contentTitle: deal.title,
    customerName: customer.name,
    savedAt: scope.now,
  });
  updateRecord(scope, "customers", customer, { lastActivityAt: scope.now });
}
