import { OPEN_REQUEST_STATUSES } from "../contracts/reviewRequests.js";
import { processDueRecords } from "../core/dueRecords.js";
import { releaseMessage } from "./releaseMessage.js";
import { setRequestStatus } from "./requestRecords.js";

function failUnfinishedSends(services) {
  const query = services.firestore
    .collectionGroup("reviewRequests")
    .where("sendDeadlineAt", "<=", services.clock.getNow());
  return processDueRecords(services, query, async (scope, request) => {
    if (request.sendDeadlineAt) await releaseMessage(scope, request, "failed");
  });
}

function expireRequests(services) {
  const query = services.firestore
    .collectionGroup("reviewRequests")
    .where("status", "in", OPEN_REQUEST_STATUSES)
    .where("expiresAt", "<=", services.clock.getNow());
  return processDueRecords(services, query, (scope, request) => {
    if (!OPEN_REQUEST_STATUSES.includes(request.status)) return;
    // The totals count an expired request as sent, which a failed one was not.
    setRequestStatus(scope, request, request.status === "failed" ? "canceled" : "expired");
  });
}

/** Unfinished sends fail first, because expiry would leave their cooldown reserved. */
export async function settleDueRequests(services) {
  await failUnfinishedSends(services);
  await expireRequests(services);
}
