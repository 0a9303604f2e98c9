import { buildSearchPrefixes } from "../contracts/customerSearch.js";
import { foldText } from "../contracts/text.js";
import { createRecord, requireRecord } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";

/** Returns the name and normalized contacts of a customer with the fields derived from them. */
export function buildCustomerIdentity({ name, phone = null, email = null }) {
  return {
    name,
    phone,
    email,
    nameKey: foldText(name),
    searchPrefixes: buildSearchPrefixes({ name, phone, email }),
  };
}

/** `phone` and `email` are already normalized. `overrides` replace default fields. */
export function createCustomerRecord(scope, { name, phone, email, ...overrides }) {
  return createRecord(scope, "customers", {
    ...buildCustomerIdentity({ name, phone, email }),
    consumerUserId: null,
    optedOut: false,
    lastRequestedAt: null,
    cooldownEndsAt: null,
    hasHadFailedRequest: false,
    lastThankedAt: null,
    erased: false,
    reviewCount: 0,
    savedDealCount: 0,
    createdAt: scope.now,
    lastActivityAt: scope.now,
    ...overrides,
  });
}

/** Returns the customer, or throws a `not_found` refusal if it is missing or erased. */
export async function requireCustomer(scope, customerId) {
  const customer = await requireRecord(scope, "customers", customerId);
  if (customer.erased) throw createNotFoundRefusal("This customer’s details were erased.");
  return customer;
}

/** Returns the record that `customerId` stands for after any number of merges. */
export async function resolveCustomer(scope, customerId) {
  const customer = await requireRecord(scope, "customers", customerId);
  return customer.mergedIntoId ? resolveCustomer(scope, customer.mergedIntoId) : customer;
}
