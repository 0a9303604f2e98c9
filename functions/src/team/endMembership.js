import { without } from "es-toolkit";
import { getContacts } from "../contracts/contacts.js";
import { getDocument } from "../core/documents.js";
import { deleteRecord, updateRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { getUserReference } from "../users/userRecords.js";
import { listInvitations } from "./invitationRecords.js";
import { isLastOwner } from "./owners.js";
import { revokeSentInvitations } from "./restrictInvitations.js";

async function requireRemainingOwner(scope, member) {
  if (await isLastOwner(scope, member)) {
    const message = "A business needs an owner. Make someone else an owner first.";
    throw createRefusal("last_owner", message);
  }
}

/**
 * An earlier invitation to a contact that the member added later would let them rejoin. The contact
 * that they joined with has none: joining deleted it, and a member's contact cannot be invited.
 */
async function revokeReceivedInvitations(scope, member) {
  const user = await getDocument(scope, getUserReference(scope, member.userId));
  const otherContacts = user ? without(getContacts(user), member.inviteContact) : [];
  if (otherContacts.length === 0) return;
  for (const invitation of await listInvitations(scope, otherContacts)) {
    deleteRecord(scope, "memberships", invitation);
  }
}

export async function endMembership(scope, member) {
  await Promise.all([
    requireRemainingOwner(scope, member),
    revokeSentInvitations(scope, member),
    revokeReceivedInvitations(scope, member),
  ]);
  updateRecord(scope, "memberships", member, { status: "removed", listed: false });
}
