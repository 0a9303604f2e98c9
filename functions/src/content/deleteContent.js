import { queryDocuments } from "../core/documents.js";
import { deleteRecord, findRecord, getCollection } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";
import { deleteFanOutJob } from "../followers/fanOutJobs.js";
import { deleteImage } from "../images/images.js";
import { markRedemptionDeclined } from "../redemptions/decisions.js";

const CHUNK_SIZE = 100;

/** Declines up to `CHUNK_SIZE` pending redemptions. Returns true if no more remain. */
async function declinePendingRedemptions(scope, contentId) {
  const query = getCollection(scope, "redemptions")
    .where("contentId", "==", contentId)
    .where("status", "==", "pending")
    .limit(CHUNK_SIZE);
  const redemptions = await queryDocuments(scope, query);
  for (const redemption of redemptions) {
    markRedemptionDeclined(scope, redemption, "deal_deleted");
  }
  return redemptions.length < CHUNK_SIZE;
}

/** Returns true once the item is gone. */
async function runDeletionChunk(scope, contentId) {
  const content = await findRecord(scope, "content", contentId);
  if (!content) return true;
  if (content.type === "deal" && !(await declinePendingRedemptions(scope, contentId))) return false;
  if (content.photoImageId) deleteImage(scope, content.photoImageId);
  deleteFanOutJob(scope, contentId);
  deleteRecord(scope, "content", content);
  return true;
}

/** The item goes with the last chunk, so no pending redemption ever outlives its deal. */
export async function deleteContent(scope) {
  let isDeleted = false;
  while (!isDeleted) {
    isDeleted = await runTransaction(scope, (chunkScope) =>
      runDeletionChunk(chunkScope, scope.input.contentId),
    );
  }
}
