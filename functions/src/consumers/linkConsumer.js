import { noop } from "es-toolkit";
import { cleanSingleLineText } from "../contracts/text.js";
import { findRecord, getCollection, preloadRecord, updateRecord } from "../core/records.js";
import { preloadContactStates } from "../customers/contactStates.js";
import { resolveCustomer } from "../customers/customerRecords.js";
import { createCustomerForPerson, findUnlinkedMatch } from "../customers/matchCustomers.js";

// Reviews show the customer's name in public, so a contact must never stand in for a missing name.
const UNNAMED_CUSTOMER_NAME = "Customer";

export function preloadConsumerLink(scope) {
  preloadRecord(scope, "consumerLinks", scope.user.id);
}

/** A link outlives a merge or an erasure until the customer's copies have been rewritten. */
async function findLinkedCustomer(scope, preloadCustomerRecords) {
  const link = await findRecord(scope, "consumerLinks", scope.user.id);
  if (!link) return null;
  preloadCustomerRecords(link.customerId);
  const customer = await resolveCustomer(scope, link.customerId);
  return customer.erased ? null : customer;
}

async function claimOrCreateCustomer(scope, preloadCustomerRecords) {
  const { id: consumerUserId, displayName, phone, email } = scope.user;
  const person = { name: cleanSingleLineText(displayName) || UNNAMED_CUSTOMER_NAME, phone, email };
  preloadContactStates(scope, person);
  const customer = await findUnlinkedMatch(scope, person, preloadCustomerRecords);
  return customer
    ? updateRecord(scope, "customers", customer, { consumerUserId })
    : createCustomerForPerson(scope, person, { consumerUserId });
}

/**
 * Returns the customer record of `scope.user`. The first call links the one unlinked customer with
 * the user's full name and a verified contact, or else a new customer.
 * `preloadCustomerRecords(customerId)` adds documents to the round trip that fetches the customer.
 */
export async function linkConsumer(scope, preloadCustomerRecords = noop) {
  const linkedCustomer = await findLinkedCustomer(scope, preloadCustomerRecords);
  if (linkedCustomer) return linkedCustomer;

  const customer = await claimOrCreateCustomer(scope, preloadCustomerRecords);
  const userId = scope.user.id;
  const linkReference = getCollection(scope, "consumerLinks").doc(userId);
  scope.transaction.set(linkReference, { userId, customerId: customer.id });
  return customer;
}
