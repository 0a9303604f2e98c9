import { queryDocuments } from "../core/documents.js";
import { getCollection, updateRecord } from "../core/records.js";
import { resolveCustomer } from "../customers/customerRecords.js";

// A customer's `hasHadFailedRequest` is false until a send fails, which spares nearly every request
// a query. It is absent where that is unknown.

export function mayHaveFailedRequest(customer) {
  return customer.hasHadFailedRequest ?? true;
}

export async function markFailedRequest(scope, request) {
  const customer = await resolveCustomer(scope, request.customerId);
  updateRecord(scope, "customers", customer, { hasHadFailedRequest: true });
}

export async function listFailedRequests(scope, customer) {
  if (!mayHaveFailedRequest(customer)) return [];
  const query = getCollection(scope, "reviewRequests")
    .where("customerId", "==", customer.id)
    .where("status", "==", "failed");
  return queryDocuments(scope, query);
}
