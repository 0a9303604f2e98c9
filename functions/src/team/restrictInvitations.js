import { Filter } from "firebase-admin/firestore";
import { hasPermission } from "../contracts/access.js";
import { queryDocuments } from "../core/documents.js";
import { deleteRecord, getCollection, updateRecord } from "../core/records.js";

// An invitation grants no more than its sender still has. Otherwise a member could invite a second
// contact of their own, and use it to undo their removal or the loss of a permission.

/** Version 1.0.0 stored no `invitedByUserId`, so its invitations match by the sender's name. */
async function listSentInvitations(scope, member) {
  if (!hasPermission(member, "manageTeam")) return [];
  const senderFilter = Filter.or(
    Filter.where("invitedByUserId", "==", member.userId),
    Filter.where("invitedByName", "==", member.displayName),
  );
  const query = getCollection(scope, "memberships")
    .where("status", "==", "invited")
    .where(senderFilter);
  return (await queryDocuments(scope, query)).filter(
    ({ invitedByUserId }) => !invitedByUserId || invitedByUserId === member.userId,
  );
}

/** Deletes the pending invitations that the active `member` sent. */
export async function revokeSentInvitations(scope, member) {
  for (const invitation of await listSentInvitations(scope, member)) {
    deleteRecord(scope, "memberships", invitation);
  }
}

/** Updates the pending invitations that `member` sent, for their loss of `permissionName`. */
export async function restrictSentInvitations(scope, member, permissionName) {
  if (permissionName === "manageTeam") return revokeSentInvitations(scope, member);
  for (const invitation of await listSentInvitations(scope, member)) {
    const permissions = { ...invitation.permissions, [permissionName]: false };
    updateRecord(scope, "memberships", invitation, { permissions });
  }
}
