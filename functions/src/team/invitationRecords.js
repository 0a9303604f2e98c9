import { isInvitation } from "../contracts/team.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection, requireRecord } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";

/** Returns the business's invitations to `contacts`, of any status. A contact has at most one. */
export async function listInvitations(scope, contacts) {
  const query = getCollection(scope, "memberships").where("inviteContact", "in", contacts);
  return (await queryDocuments(scope, query)).filter(isInvitation);
}

export async function requireInvitation(scope, membershipId) {
  const membership = await requireRecord(scope, "memberships", membershipId);
  if (!isInvitation(membership)) throw createNotFoundRefusal("This invitation no longer exists.");
  return membership;
}
