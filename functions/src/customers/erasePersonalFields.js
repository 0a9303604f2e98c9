import { getContacts } from "../contracts/contacts.js";
import { ERASED_CUSTOMER_NAME } from "../contracts/customers.js";
import { updateRecord } from "../core/records.js";
import { optOutContacts } from "./contactStates.js";

/**
 * Reduces `customer` to a record without personal data, which stays so that references to its id
 * resolve, and marks its copies for rewriting. An opt-out lives on in the contact states.
 */
export function erasePersonalFields(scope, customer, otherChanges = {}) {
  if (customer.optedOut) optOutContacts(scope, getContacts(customer));
  updateRecord(scope, "customers", customer, {
    name: ERASED_CUSTOMER_NAME,
    nameKey: null,
    phone: null,
    email: null,
    searchPrefixes: [],
    consumerUserId: null,
    erased: true,
    rewriteStartedAt: scope.now,
    ...otherChanges,
  });
}
