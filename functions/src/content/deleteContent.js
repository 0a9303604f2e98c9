import { createRecord, deleteRecord, findRecord, getCollection } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";
import { declinePendingRedemptions } from "../deletion/purgeDeal.js";
import { schedulePurge } from "../deletion/purges.js";
import { deleteFanOutJob } from "../followers/fanOutJobs.js";
import { deleteImage } from "../images/images.js";

async function closeDeal(scope, deal) {
  const hasMore = await declinePendingRedemptions(scope, deal.id);
  if (hasMore) schedulePurge(scope, "deal", getCollection(scope, "content").doc(deal.id).path);
}

/** A `deletedContent` record tells a repeat, which succeeds, from an unknown id. */
export async function deleteContent(scope) {
  const { contentId } = scope.input;
  const content = await findRecord(scope, "content", contentId);
  if (!content) {
    if (await findRecord(scope, "deletedContent", contentId)) return;
    throw createNotFoundRefusal("We can’t find this. It may already be deleted.");
  }
  if (content.type === "deal") await closeDeal(scope, content);
  if (content.photoImageId) deleteImage(scope, content.photoImageId);
  deleteFanOutJob(scope, content.id);
  deleteRecord(scope, "content", content);
  createRecord(scope, "deletedContent", { id: content.id, deletedAt: scope.now });
}
