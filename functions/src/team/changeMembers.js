import { createPermissions, isActiveMember, PERMISSION_NAMES } from "../contracts/access.js";
import { getContacts } from "../contracts/contacts.js";
import {
  findGrantDenial,
  findMemberChangeDenial,
  findPermissionChangeDenial,
  isInvitation,
} from "../contracts/team.js";
import { getDocument } from "../core/documents.js";
import { deleteRecord, requireRecord, updateRecord } from "../core/records.js";
import { createNotFoundRefusal, createRefusal } from "../core/refusals.js";
import { getUserReference } from "../users/userRecords.js";
import { listInvitations } from "./invitationRecords.js";
import { isLastOwner } from "./lastOwner.js";
import { requireNoDenial } from "./requireNoDenial.js";

/** Returns the membership `input.membershipId` if it is active and the caller may change it. */
async function requireEditableMember(scope, { allowsInvitation = false } = {}) {
  const member = await requireRecord(scope, "memberships", scope.input.membershipId);
  if (!isActiveMember(member) && !(allowsInvitation && isInvitation(member))) {
    throw createNotFoundRefusal("This person isn’t on the team.");
  }
  requireNoDenial(findMemberChangeDenial(scope.membership, member));
  return member;
}

export async function setMemberPermission(scope) {
  const { permissionName, isGranted } = scope.input;
  const member = await requireEditableMember(scope, { allowsInvitation: true });
  const change = { [permissionName]: isGranted };
  requireNoDenial(findPermissionChangeDenial(scope.membership, member));
  requireNoDenial(findGrantDenial(scope.membership, change));
  updateRecord(scope, "memberships", member, { permissions: { ...member.permissions, ...change } });
}

export async function setMemberListed(scope) {
  const member = await requireEditableMember(scope);
  updateRecord(scope, "memberships", member, { listed: scope.input.listed });
}

export async function makeOwner(scope) {
  const member = await requireEditableMember(scope);
  const permissions = createPermissions(PERMISSION_NAMES);
  updateRecord(scope, "memberships", member, { role: "owner", permissions });
}

async function endMembership(scope, member) {
  if (await isLastOwner(scope, member)) {
    const message = "A business needs an owner. Make someone else an owner first.";
    throw createRefusal("last_owner", message);
  }
  updateRecord(scope, "memberships", member, { status: "removed", listed: false });

  // An earlier invitation to a contact that the member added later would let them rejoin.
  const user = await getDocument(scope, getUserReference(scope, member.userId));
  const invitations = user ? await listInvitations(scope, getContacts(user)) : [];
  invitations.forEach((invitation) => deleteRecord(scope, "memberships", invitation));
}

export async function removeMember(scope) {
  // An active membership's id is its user's id.
  scope.transaction.preload(getUserReference(scope, scope.input.membershipId));
  await endMembership(scope, await requireEditableMember(scope));
}

export async function leaveBusiness(scope) {
  await endMembership(scope, scope.membership);
}
