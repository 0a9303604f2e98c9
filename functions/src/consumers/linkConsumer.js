import { cleanSingleLineText } from "../contracts/text.js";
import { queryDocuments } from "../core/documents.js";
import { findRecord, getCollection, preloadRecord, updateRecord } from "../core/records.js";
import { preloadContactStates } from "../customers/contactStates.js";
import { resolveCustomer } from "../customers/customerRecords.js";
import { buildMatchQuery, createCustomerForPerson } from "../customers/matchCustomers.js";

// Reviews show the customer's name in public, so a contact must never stand in for a missing name.
const UNNAMED_CUSTOMER_NAME = "Customer";

export function preloadConsumerLink(scope) {
  preloadRecord(scope, "consumerLinks", scope.user.id);
}

/** A link outlives a merge or an erasure until the customer's copies have been rewritten. */
export async function findLinkedCustomerId(scope) {
  const link = await findRecord(scope, "consumerLinks", scope.user.id);
  return link?.customerId ?? null;
}

async function findLinkedCustomer(scope) {
  const customerId = await findLinkedCustomerId(scope);
  const customer = customerId && (await resolveCustomer(scope, customerId));
  return customer?.erased ? null : customer;
}

async function claimOrCreateCustomer(scope) {
  const { id: consumerUserId, displayName, phone, email } = scope.user;
  const person = { name: cleanSingleLineText(displayName) || UNNAMED_CUSTOMER_NAME, phone, email };
  preloadContactStates(scope, person);
  const query = buildMatchQuery(scope, person).where("consumerUserId", "==", null).limit(2);
  const candidates = await queryDocuments(scope, query);
  return candidates.length === 1
    ? updateRecord(scope, "customers", candidates[0], { consumerUserId })
    : createCustomerForPerson(scope, person, { consumerUserId });
}

/**
 * Returns the customer record of `scope.user`. The first call links the one unlinked customer with
 * the user's full name and a verified contact, or else a new customer.
 */
export async function linkConsumer(scope) {
  const linkedCustomer = await findLinkedCustomer(scope);
  if (linkedCustomer) return linkedCustomer;

  const customer = await claimOrCreateCustomer(scope);
  const userId = scope.user.id;
  const linkReference = getCollection(scope, "consumerLinks").doc(userId);
  scope.transaction.set(linkReference, { userId, customerId: customer.id });
  return customer;
}
