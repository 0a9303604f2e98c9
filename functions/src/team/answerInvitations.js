import { maxBy } from "es-toolkit";
import { isActiveMember } from "../contracts/access.js";
import { getContacts } from "../contracts/contacts.js";
import { getMembershipStatus } from "../contracts/team.js";
import { createRecord, deleteRecord, updateRecord } from "../core/records.js";
import { createNotFoundRefusal, createRefusal } from "../core/refusals.js";
import { listInvitations } from "./invitationRecords.js";
import { buildActiveMembership } from "./membershipRecords.js";

/** Returns those of `invitations` that can be answered, or throws a refusal if there are none. */
function requirePendingInvitations({ now }, invitations) {
  const filterByStatus = (status) =>
    invitations.filter((invitation) => getMembershipStatus(invitation, now) === status);
  const pendingInvitations = filterByStatus("invited");
  if (pendingInvitations.length > 0) return pendingInvitations;
  if (filterByStatus("expired").length > 0) {
    throw createRefusal("invitation_expired", "This invitation has expired. Ask for a new one.");
  }
  throw createNotFoundRefusal("This invitation is no longer open.");
}

export async function acceptInvitation(scope) {
  const { user, membership, now } = scope;
  // A business can have invited both the user's email and phone. The later invitation applies.
  const invitations = await listInvitations(scope, getContacts(user));
  const pendingInvitations = requirePendingInvitations(scope, invitations);
  const latestInvitation = maxBy(pendingInvitations, ({ invitedAt }) => invitedAt.getTime());
  invitations.forEach((invitation) => deleteRecord(scope, "memberships", invitation));
  if (isActiveMember(membership)) return;

  const fields = buildActiveMembership({ ...latestInvitation, user, now });
  if (membership) updateRecord(scope, "memberships", membership, fields);
  else createRecord(scope, "memberships", { id: user.id, ...fields });
}

export async function declineInvitation(scope) {
  const invitations = await listInvitations(scope, getContacts(scope.user));
  for (const invitation of requirePendingInvitations(scope, invitations)) {
    updateRecord(scope, "memberships", invitation, { status: "declined" });
  }
}
