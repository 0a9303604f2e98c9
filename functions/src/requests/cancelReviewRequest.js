import { OPEN_REQUEST_STATUSES } from "../contracts/reviewRequests.js";
import { requireRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { releaseCooldown } from "./cooldowns.js";
import { setRequestStatus } from "./requestRecords.js";

/** Revokes the link and frees the customer. The messaged contact keeps its cooldown. */
export async function cancelReviewRequest(scope) {
  const request = await requireRecord(scope, "reviewRequests", scope.input.requestId);
  if (request.status === "canceled") return;
  if (!OPEN_REQUEST_STATUSES.includes(request.status)) {
    throw createRefusal("request_closed", "This request was already answered or has expired.");
  }
  if (request.reservation) await releaseCooldown(scope, request, { wasMessaged: true });
  setRequestStatus(scope, request, "canceled");
}
