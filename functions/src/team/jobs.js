import { getMembershipStatus } from "../contracts/team.js";
import { processDueRecords } from "../core/dueRecords.js";
import { updateRecord } from "../core/records.js";
import { addDuration } from "../core/time.js";

const SEND_TIMEOUT_MINUTES = 2;

export function expireInvitations(services) {
  const query = services.firestore
    .collectionGroup("memberships")
    .where("status", "==", "invited")
    .where("expiresAt", "<=", services.clock.getNow());
  return processDueRecords(services, query, (scope, invitation) => {
    if (getMembershipStatus(invitation, scope.now) !== "expired") return;
    updateRecord(scope, "memberships", invitation, { status: "expired" });
  });
}

/** Marks a message as failed if the function that was sending it never stored an outcome. */
export function failUnsentInvitations(services) {
  const cutoff = addDuration(services.clock.getNow(), { minutes: -SEND_TIMEOUT_MINUTES });
  const query = services.firestore
    .collectionGroup("memberships")
    .where("deliveryStatus", "==", "sending")
    .where("invitedAt", "<=", cutoff);
  return processDueRecords(services, query, (scope, invitation) => {
    if (invitation.deliveryStatus !== "sending" || invitation.invitedAt > cutoff) return;
    updateRecord(scope, "memberships", invitation, { deliveryStatus: "failed" });
  });
}
