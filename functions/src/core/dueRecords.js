import { logger } from "firebase-functions";
import { runBusinessTransaction } from "./businessScope.js";
import { getDocument } from "./documents.js";

const PAGE_SIZE = 100;

/**
 * Calls `processRecord(scope, record)` for each result of the collection group `query`, in its own
 * transaction. `record` is read again there, and `processRecord` must check that it is still due,
 * because scheduled runs can overlap. One failing record does not block the records after it.
 */
export async function processDueRecords(services, query, processRecord) {
  const errors = [];
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    for (const { ref: reference } of page.docs) {
      await runBusinessTransaction(services, reference.parent.parent.id, async (scope) => {
        const record = await getDocument(scope, reference);
        if (record) await processRecord(scope, record);
      }).catch((error) => {
        // A business that is being deleted has no document, and its records disappear next.
        if (error.details?.reason === "not_found") return;
        logger.error(`Scheduled job failed for path=${reference.path}`, error);
        errors.push(error);
      });
    }
    if (page.size < PAGE_SIZE) break;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} due records failed`);
}
