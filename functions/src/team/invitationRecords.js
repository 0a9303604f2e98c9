import { compact } from "es-toolkit";
import { isInvitation } from "../contracts/team.js";
import { createUnkeyedHash } from "../core/crypto.js";
import { queryDocuments } from "../core/documents.js";
import { findRecord, getCollection, requireRecord } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";
import { isMigrated } from "../migrations/formatVersion.js";

export function getInvitationId(contact) {
  return `invitation-${createUnkeyedHash(contact)}`;
}

/** Returns the business's invitations to `contacts`, of any status. A contact has at most one. */
export async function listInvitations(scope, contacts) {
  if (isMigrated(scope.business)) {
    const ids = contacts.map(getInvitationId);
    return compact(await Promise.all(ids.map((id) => findRecord(scope, "memberships", id))));
  }
  const query = getCollection(scope, "memberships").where("inviteContact", "in", contacts);
  return (await queryDocuments(scope, query)).filter(isInvitation);
}

export async function requireInvitation(scope, membershipId) {
  const membership = await requireRecord(scope, "memberships", membershipId);
  if (!isInvitation(membership)) throw createNotFoundRefusal("This invitation no longer exists.");
  return membership;
}
