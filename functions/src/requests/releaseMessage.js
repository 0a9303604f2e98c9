import { releaseCooldown } from "./cooldowns.js";
import { incrementDailyMessageCount } from "./dailyCap.js";
import { markFailedRequest } from "./failedRequests.js";
import { setRequestStatus } from "./requestRecords.js";

/** Undoes `reserveMessage` for a message that was not sent. `status` is "failed" or "canceled". */
export async function releaseMessage(scope, request, status) {
  await releaseCooldown(scope, request, { wasMessaged: false });
  if (status === "failed") await markFailedRequest(scope, request);
  incrementDailyMessageCount(scope, request, -1);
  setRequestStatus(scope, request, status, { reservation: null });
}
