import { createRecord } from "./records.js";

/** Adds an entry to Home's recent updates. `details` are the fields that its `kind` displays. */
export function recordActivity(scope, { kind, refId, customer, ...details }) {
  return createRecord(scope, "activity", {
    kind,
    refId,
    customerId: customer.id,
    customerName: customer.name,
    ...details,
    createdAt: scope.now,
  });
}
