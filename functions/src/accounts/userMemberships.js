import { readSnapshot } from "../core/documents.js";

/** Runs the collection group `query` and returns its memberships, each with its `businessId`. */
export async function queryMemberships({ transaction }, query) {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => ({
    ...readSnapshot(snapshot),
    businessId: snapshot.ref.parent.parent.id,
  }));
}

export function listActiveMemberships(scope, userId) {
  const query = scope.services.firestore
    .collectionGroup("memberships")
    .where("userId", "==", userId)
    .where("status", "==", "active");
  return queryMemberships(scope, query);
}
