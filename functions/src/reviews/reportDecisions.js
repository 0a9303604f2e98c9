import { runBusinessTransaction } from "../core/businessScope.js";
import { queryDocuments, readSnapshot } from "../core/documents.js";
import { deleteRecord, getCollection, requireRecord, updateRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";

// The operator's side of a report. No operation exposes these functions; `npm run admin` does.

/** Returns the undecided reports of all businesses, oldest first, each with its `businessId`. */
export async function listReportedReviews({ firestore }, { limit = 100 } = {}) {
  const reviews = firestore.collectionGroup("reviews");
  const { docs } = await reviews
    .where("reported", "==", true)
    .orderBy("reportedAt")
    .limit(limit)
    .get();
  return docs.map((snapshot) => ({
    ...readSnapshot(snapshot),
    businessId: snapshot.ref.parent.parent.id,
  }));
}

function decideReport(services, { businessId, reviewId }, applyDecision) {
  return runBusinessTransaction(services, businessId, async (scope) => {
    const review = await requireRecord(scope, "reviews", reviewId);
    if (!review.reported) throw createRefusal("review_not_reported", "This review isn’t reported.");
    await applyDecision(scope, review);
  });
}

/** Closes the report of `{ businessId, reviewId }` and leaves the review as it is. */
export function keepReportedReview(services, ids) {
  return decideReport(services, ids, (scope, review) =>
    updateRecord(scope, "reviews", review, { reported: false, reportDismissedAt: scope.now }),
  );
}

/** Deletes the review `{ businessId, reviewId }`, its update on Home and its share of the totals. */
export function removeReportedReview(services, ids) {
  return decideReport(services, ids, async (scope, review) => {
    const activityQuery = getCollection(scope, "activity")
      .where("kind", "==", "review")
      .where("refId", "==", review.id);
    for (const entry of await queryDocuments(scope, activityQuery)) {
      deleteRecord(scope, "activity", entry);
    }
    deleteRecord(scope, "reviews", review);
  });
}
