import { listActiveMemberships } from "../accounts/userMemberships.js";
import { getContacts } from "../contracts/contacts.js";
import { loadBusinessScope } from "../core/businessScope.js";
import { deleteRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { isLastOwner } from "../team/owners.js";
import { revokeSentInvitations } from "../team/restrictInvitations.js";
import { getUserContactReference, getUserReference } from "../users/userRecords.js";
import { schedulePurge } from "./purges.js";

function getMembershipScope(scope, membership) {
  return { ...scope, business: { id: membership.businessId } };
}

async function findSoleOwnedBusinesses(scope, memberships) {
  const businesses = [];
  for (const membership of memberships) {
    if (!(await isLastOwner(getMembershipScope(scope, membership), membership))) continue;
    const { business } = await loadBusinessScope(scope, membership.businessId);
    businesses.push({ businessId: business.id, name: business.name, logoUrl: business.logoUrl });
  }
  return businesses;
}

/** Returns the businesses that the user must transfer or delete before `deleteAccount`. */
export async function listSoleOwnedBusinesses(scope) {
  const memberships = await listActiveMemberships(scope, scope.user.id);
  return { businesses: await findSoleOwnedBusinesses(scope, memberships) };
}

export async function deleteAccount(scope) {
  const { user, transaction } = scope;
  const memberships = await listActiveMemberships(scope, user.id);
  const [business] = await findSoleOwnedBusinesses(scope, memberships);
  if (business) {
    const message = `You’re the only owner of ${business.name}. Make someone else an owner or delete the business first.`;
    throw createRefusal("last_owner", message, { businessId: business.businessId });
  }
  for (const membership of memberships) {
    const membershipScope = getMembershipScope(scope, membership);
    await revokeSentInvitations(membershipScope, membership);
    deleteRecord(membershipScope, "memberships", membership);
  }
  for (const contact of getContacts(user)) {
    transaction.delete(getUserContactReference(scope, contact));
  }
  transaction.delete(getUserReference(scope, user.id));
  schedulePurge(scope, "account", user.id);
}
