import { deleteRecord, findRecord, getCollection } from "../core/records.js";
import { declinePendingRedemptions } from "../deletion/purgeDeal.js";
import { schedulePurge } from "../deletion/purges.js";
import { deleteFanOutJob } from "../followers/fanOutJobs.js";
import { deleteImage } from "../images/images.js";

async function closeDeal(scope, deal) {
  const hasMore = await declinePendingRedemptions(scope, deal.id);
  if (hasMore) schedulePurge(scope, "deal", getCollection(scope, "content").doc(deal.id).path);
}

export async function deleteContent(scope) {
  const content = await findRecord(scope, "content", scope.input.contentId);
  if (!content) return;
  if (content.type === "deal") await closeDeal(scope, content);
  if (content.photoImageId) deleteImage(scope, content.photoImageId);
  deleteFanOutJob(scope, content.id);
  deleteRecord(scope, "content", content);
}
