import { MESSAGE_CHANNELS } from "../contracts/reviewRequests.js";
import { requireRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { requireCustomer } from "../customers/customerRecords.js";
import { loadContactStates, reserveCooldown } from "./cooldowns.js";
import { incrementDailyMessageCount } from "./dailyCap.js";
import { releaseMessage } from "./releaseMessage.js";
import { setRequestStatus } from "./requestRecords.js";

/** The message went out after all, so the rules are not checked again, only applied again. */
async function restoreFailedRequest(scope, request) {
  const customer = await requireCustomer(scope, request.customerId);
  const contactStates = await loadContactStates(scope, customer);
  const contact = customer[MESSAGE_CHANNELS[request.channel].contactType];
  incrementDailyMessageCount(scope, request, 1);
  setRequestStatus(scope, request, "pending", {
    reservation: reserveCooldown(scope, { customer, contactStates, contact }),
  });
}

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
    if (wasSent) await restoreFailedRequest(scope, request);
    else setRequestStatus(scope, request, "canceled");
  }
}
