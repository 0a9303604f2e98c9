import { updateRecord } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";
import { buildCustomerIdentity, requireCustomer } from "./customerRecords.js";
import { parseCustomerDetails } from "./parseCustomerDetails.js";
import { rewriteCustomerCopies } from "./rewriteCustomerCopies.js";

export async function updateCustomer(scope) {
  const updatedCustomer = await runTransaction(scope, async (transactionScope) => {
    const [customer, details] = await Promise.all([
      requireCustomer(transactionScope, scope.input.customerId),
      parseCustomerDetails(transactionScope),
    ]);
    return updateRecord(transactionScope, "customers", customer, {
      ...buildCustomerIdentity(details),
      optedOut: customer.optedOut || details.optedOut,
      ...(details.name !== customer.name && { rewriteStartedAt: transactionScope.now }),
    });
  });
  if (updatedCustomer.rewriteStartedAt) await rewriteCustomerCopies(scope, updatedCustomer.id);
}
