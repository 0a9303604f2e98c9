import { createPermissions, isActiveMember, PERMISSION_NAMES } from "../contracts/access.js";
import {
  findGrantDenial,
  findMemberChangeDenial,
  findPermissionChangeDenial,
  isInvitation,
} from "../contracts/team.js";
import { requireRecord, updateRecord } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";
import { getUserReference } from "../users/userRecords.js";
import { endMembership } from "./endMembership.js";
import { requireNoDenial } from "./requireNoDenial.js";
import { restrictSentInvitations } from "./restrictInvitations.js";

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
  if (!isGranted) await restrictSentInvitations(scope, member, permissionName);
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

/** An active membership's id is its user's id. */
export function preloadMemberUser(scope) {
  scope.transaction.preload(getUserReference(scope, scope.input.membershipId));
}

export async function removeMember(scope) {
  await endMembership(scope, await requireEditableMember(scope));
}

export async function leaveBusiness(scope) {
  await endMembership(scope, scope.membership);
}
