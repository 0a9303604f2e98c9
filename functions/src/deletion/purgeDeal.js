import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";
import { markRedemptionDeclined } from "../redemptions/decisions.js";

const CHUNK_SIZE = 100;

/** Declines up to `CHUNK_SIZE` pending redemptions of a deal. Returns true if more may remain. */
export async function declinePendingRedemptions(scope, contentId) {
  const query = getCollection(scope, "redemptions")
    .where("contentId", "==", contentId)
    .where("status", "==", "pending")
    .limit(CHUNK_SIZE);
  const redemptions = await queryDocuments(scope, query);
  for (const redemption of redemptions) {
    markRedemptionDeclined(scope, redemption, "deal_deleted");
  }
  return redemptions.length === CHUNK_SIZE;
}

/** Declines every pending redemption of the deleted deal at `dealPath`. Safe to repeat. */
export async function purgeDeal(services, dealPath) {
  const reference = services.firestore.doc(dealPath);
  const scope = { services, business: { id: reference.parent.parent.id } };
  let hasMore = true;
  while (hasMore) {
    hasMore = await runTransaction(scope, (chunkScope) =>
      declinePendingRedemptions(chunkScope, reference.id),
    );
  }
}
