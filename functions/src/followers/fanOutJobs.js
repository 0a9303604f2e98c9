import { isLive } from "../contracts/content.js";
import { createToken } from "../core/crypto.js";
import { getDocument, getDocuments } from "../core/documents.js";
import { getBusinessReference, getCollection } from "../core/records.js";
import { addDuration } from "../core/time.js";
import { runTransaction } from "../core/transactions.js";

// A fan-out job is the server-only document businesses/{businessId}/fanOutJobs/{contentId}. It
// exists from an item's publication until its last follower is notified. One worker at a time holds
// its lease, and `cursor` is the id of the last follower who was handled.

const LEASE_DURATION = { minutes: 2 };

function getJobReference(scope, contentId) {
  return getCollection(scope, "fanOutJobs").doc(contentId);
}

/** Creating the document fires the `notifyFollowers` trigger. */
export function createFanOutJob(scope, contentId) {
  scope.transaction.create(getJobReference(scope, contentId), {
    cursor: null,
    leaseId: null,
    leaseExpiresAt: scope.now,
    createdAt: scope.now,
  });
}

export function deleteFanOutJob(scope, contentId) {
  scope.transaction.delete(getJobReference(scope, contentId));
}

/**
 * Takes the lease and returns `{ reference, leaseId, cursor, createdAt, business, content }`.
 * Returns null if the job is finished, obsolete or leased to another worker.
 */
export function claimFanOutJob(services, { businessId, contentId }) {
  const businessReference = getBusinessReference({ services }, businessId);
  const reference = businessReference.collection("fanOutJobs").doc(contentId);

  return runTransaction({ services }, async (scope) => {
    const { transaction, now } = scope;
    const job = await getDocument(scope, reference);
    if (!job || (job.leaseId && job.leaseExpiresAt > now)) return null;
    // Read without a lock, so that the claim never delays an edit or a redemption.
    const [business, content] = await getDocuments({ services }, [
      businessReference,
      businessReference.collection("content").doc(contentId),
    ]);
    if (!business || !content || !isLive(content, now)) {
      transaction.delete(reference);
      return null;
    }
    const leaseId = createToken();
    transaction.update(reference, { leaseId, leaseExpiresAt: addDuration(now, LEASE_DURATION) });
    return { reference, leaseId, cursor: job.cursor, createdAt: job.createdAt, business, content };
  });
}

/** Stores `cursor` and renews the lease. Returns false if the job was deleted or taken over. */
export function saveFanOutProgress(services, { reference, leaseId }, cursor) {
  return runTransaction({ services }, async (scope) => {
    const job = await getDocument(scope, reference);
    if (job?.leaseId !== leaseId) return false;
    const leaseExpiresAt = addDuration(scope.now, LEASE_DURATION);
    scope.transaction.update(reference, { cursor, leaseExpiresAt });
    return true;
  });
}
