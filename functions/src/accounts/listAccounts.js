import { differenceBy, pick, uniqBy } from "es-toolkit";
import { getContacts } from "../contracts/contacts.js";
import { getDocuments } from "../core/documents.js";
import { getBusinessReference } from "../core/records.js";
import { listActiveMemberships, queryMemberships } from "./userMemberships.js";

// Anyone can invite a contact, so this bounds the reads that other people can cause.
const MAX_INVITATION_COUNT = 10;

function listInvitations(scope) {
  const query = scope.services.firestore
    .collectionGroup("memberships")
    .where("inviteContact", "in", getContacts(scope.user))
    .where("status", "==", "invited")
    .where("expiresAt", ">", scope.now)
    .orderBy("expiresAt", "desc")
    .limit(MAX_INVITATION_COUNT);
  return queryMemberships(scope, query);
}

/** Returns the public fields of each membership's business, plus its `membershipFieldNames`. */
async function describeMemberships(scope, memberships, membershipFieldNames) {
  const references = memberships.map(({ businessId }) => getBusinessReference(scope, businessId));
  const businesses = await getDocuments(scope, references);
  return memberships
    .flatMap((membership, index) => {
      // A business that is being deleted loses its document before its memberships.
      if (!businesses[index]) return [];
      return {
        ...pick(businesses[index], ["name", "category", "logoUrl"]),
        ...pick(membership, ["businessId", ...membershipFieldNames]),
      };
    })
    .sort((first, second) => first.name.localeCompare(second.name, "en-US"));
}

export async function listAccounts(scope) {
  const [memberships, allInvitations] = await Promise.all([
    listActiveMemberships(scope, scope.user.id),
    listInvitations(scope),
  ]);
  // A business can invite both of a user's contacts, or the second contact of a member.
  const getBusinessId = ({ businessId }) => businessId;
  const openInvitations = differenceBy(
    uniqBy(allInvitations, getBusinessId),
    memberships,
    getBusinessId,
  );
  const [businesses, invitations] = await Promise.all([
    describeMemberships(scope, memberships, ["role"]),
    describeMemberships(scope, openInvitations, ["invitedByName", "expiresAt"]),
  ]);
  return { businesses, invitations };
}
