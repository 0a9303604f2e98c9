import { runBusinessTransaction } from "../core/businessScope.js";
import { queryDocuments } from "../core/documents.js";
import { processDueRecords } from "../core/dueRecords.js";
import { requireRecord, updateRecord } from "../core/records.js";
import { addDuration } from "../core/time.js";
import { runTransaction } from "../core/transactions.js";
import { updateTallyIdentity } from "../referrals/referrerTallies.js";
import { resolveCustomer } from "./customerRecords.js";
import { CUSTOMER_REFERENCES } from "./customerReferences.js";

const PAGE_SIZE = 40;
// Longer than a function can run.
const REWRITE_TIMEOUT_MINUTES = 10;

/** Rewrites one page of a reference, and returns the cursor of the next page or null. */
async function rewritePage(scope, { reference, lastId }, { customerId, customer }) {
  const query = reference.buildQuery(scope, customerId).orderBy("__name__").limit(PAGE_SIZE);
  const records = await queryDocuments(scope, lastId ? query.startAfter(lastId) : query);
  await reference.rewriteRecords(scope, records, customer);
  return records.length === PAGE_SIZE ? { reference, lastId: records.at(-1).id } : null;
}

async function finishRewrite(scope, { id, rewriteStartedAt }) {
  const storedCustomer = await requireRecord(scope, "customers", id);
  await updateTallyIdentity(scope, await resolveCustomer(scope, id));
  // A different start time belongs to a later change, whose own rewrite is still needed.
  if (Number(storedCustomer.rewriteStartedAt) === Number(rewriteStartedAt)) {
    updateRecord(scope, "customers", storedCustomer, { rewriteStartedAt: null });
  }
}

/**
 * Brings every record that refers to `customerId` in line with the customer's stored state, be it
 * renamed, merged or erased. Each transaction reads that state again, so the function is safe to
 * repeat and to run concurrently. The customer's `rewriteStartedAt` is set until it has finished.
 */
export async function rewriteCustomerCopies(scope, customerId) {
  const { services, business } = scope;
  const initialCustomer = await requireRecord(scope, "customers", customerId);
  let cursors = CUSTOMER_REFERENCES.map((reference) => ({ reference, lastId: null }));
  while (cursors.length > 0) {
    const nextCursors = await runBusinessTransaction(services, business.id, async (pageScope) => {
      const customer = await resolveCustomer(pageScope, customerId);
      return Promise.all(
        cursors.map((cursor) => rewritePage(pageScope, cursor, { customerId, customer })),
      );
    });
    cursors = nextCursors.filter(Boolean);
  }
  await runTransaction(scope, (finishScope) => finishRewrite(finishScope, initialCustomer));
}

/** Scheduled job: completes an interrupted rename, merge or erasure that nobody repeated. */
export function resumeCustomerRewrites(services) {
  const cutoff = addDuration(services.clock.getNow(), { minutes: -REWRITE_TIMEOUT_MINUTES });
  const query = services.firestore
    .collectionGroup("customers")
    .where("rewriteStartedAt", "<=", cutoff)
    .orderBy("rewriteStartedAt");
  return processDueRecords(services, query, ({ business, transaction }, customer) => {
    transaction.afterCommit(() => rewriteCustomerCopies({ services, business }, customer.id));
  });
}
