import { createCustomerRecord } from "./customerRecords.js";
import { parseCustomerDetails } from "./parseCustomerDetails.js";

/** Accepts a contact that is already on file, since families share numbers. */
export async function createCustomer(scope) {
  const customer = createCustomerRecord(scope, await parseCustomerDetails(scope));
  return { customerId: customer.id };
}
