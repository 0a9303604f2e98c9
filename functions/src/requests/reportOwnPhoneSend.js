import { requireRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { releaseMessage } from "./releaseMessage.js";
import { setRequestStatus } from "./requestRecords.js";
import { restoreMessage } from "./restoreMessage.js";

/** Records whether the user sent the draft that the app opened in the phone's composer. */
export async function reportOwnPhoneSend(scope) {
  const { requestId, wasSent } = scope.input;
  const request = await requireRecord(scope, "reviewRequests", requestId);
  if (!request.isFromOwnPhone) {
    throw createRefusal("not_from_own_phone", "This request wasn’t sent from your own phone.");
  }
  if (request.sendDeadlineAt) {
    if (wasSent) setRequestStatus(scope, request, "pending");
    else await releaseMessage(scope, request, "canceled");
  } else if (request.status === "failed") {
    if (wasSent) setRequestStatus(scope, request, "pending", await restoreMessage(scope, request));
    else setRequestStatus(scope, request, "canceled");
  }
}
