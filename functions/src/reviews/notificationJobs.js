import { getDocument, getDocuments } from "../core/documents.js";
import { processDueRecords } from "../core/dueRecords.js";
import { getBusinessReference, getCollection } from "../core/records.js";
import { addDuration } from "../core/time.js";
import { runTransaction } from "../core/transactions.js";
import { listReviewRecipients, sendReviewEmails, sendReviewPushes } from "./reviewNotifications.js";

// A job is the server-only document businesses/{businessId}/reviewNotificationJobs/{reviewId}. It
// exists from a review's commit until the team is notified, so the customer never waits for SMTP.

const TRIGGER_TIMEOUT_MINUTES = 2;

/** Creating the document fires the `notifyTeam` trigger. */
export function createNotificationJob(scope, reviewId) {
  const reference = getCollection(scope, "reviewNotificationJobs").doc(reviewId);
  scope.transaction.create(reference, { createdAt: scope.now });
}

/** Deletes the job. Returns true to exactly one of any number of concurrent callers. */
function claimJob(services, reference) {
  return runTransaction({ services }, async (scope) => {
    const job = await getDocument(scope, reference);
    if (job) scope.transaction.delete(reference);
    return job !== null;
  });
}

/**
 * Runs the job of one review. A repeated push changes no inbox, so pushes precede the claim and
 * survive a crash. A repeated email would arrive twice, so emails follow it.
 */
export async function notifyTeam(services, { businessId, reviewId }) {
  const businessReference = getBusinessReference({ services }, businessId);
  const jobReference = businessReference.collection("reviewNotificationJobs").doc(reviewId);
  const [job, business, review] = await getDocuments({ services }, [
    jobReference,
    businessReference,
    businessReference.collection("reviews").doc(reviewId),
  ]);
  if (!job) return;
  if (!business || !review) {
    await jobReference.delete();
    return;
  }
  const scope = { services, business };
  const recipients = await listReviewRecipients(scope);
  await sendReviewPushes(scope, review, recipients);
  if (await claimJob(services, jobReference)) await sendReviewEmails(scope, review, recipients);
}

/** Scheduled job: runs the jobs whose trigger never arrived or whose worker crashed. */
export function resumeNotificationJobs(services) {
  const cutoff = addDuration(services.clock.getNow(), { minutes: -TRIGGER_TIMEOUT_MINUTES });
  const query = services.firestore
    .collectionGroup("reviewNotificationJobs")
    .where("createdAt", "<=", cutoff)
    .orderBy("createdAt");
  return processDueRecords(services, query, ({ business, transaction }, job) => {
    const ids = { businessId: business.id, reviewId: job.id };
    transaction.afterCommit(() => notifyTeam(services, ids));
  });
}
