import { logger } from "firebase-functions";
import { BULK_TIMEOUT_MS } from "../contracts/limits.js";
import { queryDocuments } from "../core/documents.js";
import { addDuration } from "../core/time.js";
import { waitForAll } from "../core/waitForAll.js";
import { purgeAccount } from "./purgeAccount.js";
import { purgeBusiness } from "./purgeBusiness.js";
import { purgeDeal } from "./purgeDeal.js";

// Every purge runs twice: at once, and again in the scheduled job after the longest function
// timeout. The second run finishes an interrupted first one, and deletes what operations that were
// still running wrote after it.
const FINAL_RUN_DELAY = { milliseconds: BULK_TIMEOUT_MS, minutes: 1 };
const MAX_PURGES_PER_RUN = 20;

const purgeFunctionsByKind = { account: purgeAccount, business: purgeBusiness, deal: purgeDeal };

function getPurgeCollection({ firestore }) {
  return firestore.collection("pendingPurges");
}

/**
 * Purges the "account", "business" or "deal" `targetId` after `scope.transaction` commits. A deal's
 * `targetId` is its document path.
 */
export function schedulePurge({ services, transaction, now }, kind, targetId) {
  const dueAt = addDuration(now, FINAL_RUN_DELAY);
  transaction.create(getPurgeCollection(services).doc(), { kind, targetId, dueAt });
  transaction.afterCommit(() =>
    purgeFunctionsByKind[kind](services, targetId).catch((error) =>
      logger.error(`Purge failed and will run again: kind=${kind} targetId=${targetId}`, error),
    ),
  );
}

export async function finishPurges(services) {
  const collection = getPurgeCollection(services);
  const query = collection.where("dueAt", "<=", services.clock.getNow()).limit(MAX_PURGES_PER_RUN);
  const purges = await queryDocuments({ services }, query);
  const runs = purges.map(async ({ id, kind, targetId }) => {
    await purgeFunctionsByKind[kind](services, targetId);
    await collection.doc(id).delete();
  });
  await waitForAll(runs, "purges");
}
