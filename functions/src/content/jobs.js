import { hasActiveSubscription } from "../contracts/access.js";
import { hasEnded } from "../contracts/content.js";
import { processDueRecords } from "../core/dueRecords.js";
import { notifyOwnersOfHold } from "./notifyOwnersOfHold.js";
import { updateContentRecord } from "./publication.js";

const ENDABLE_STATUSES = ["scheduled", "live"];

/** Makes due items live, or holds them if the business's subscription has lapsed. */
export function publishDueContent(services) {
  const query = services.firestore
    .collectionGroup("content")
    .where("status", "==", "scheduled")
    .where("isHeld", "==", false)
    .where("publishAt", "<=", services.clock.getNow())
    .orderBy("publishAt");

  return processDueRecords(services, query, async (scope, content) => {
    const isDue = content.status === "scheduled" && content.publishAt <= scope.now;
    if (!isDue || content.isHeld || hasEnded(content, scope.now)) return;
    if (hasActiveSubscription(scope.business)) {
      updateContentRecord(scope, content, { status: "live" });
    } else {
      updateContentRecord(scope, content, { isHeld: true });
      await notifyOwnersOfHold(scope, content);
    }
  });
}

export function endDueContent(services) {
  const query = services.firestore
    .collectionGroup("content")
    .where("status", "in", ENDABLE_STATUSES)
    .where("endsAt", "<=", services.clock.getNow())
    .orderBy("endsAt");

  return processDueRecords(services, query, (scope, content) => {
    if (ENDABLE_STATUSES.includes(content.status) && hasEnded(content, scope.now)) {
      updateContentRecord(scope, content, { status: "ended", isHeld: false });
    }
  });
}
