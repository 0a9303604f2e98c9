import { isActiveMember } from "../contracts/access.js";
import { getContactType, normalizeEmail } from "../contracts/contacts.js";
import {
  findGrantDenial,
  getMembershipStatus,
  INVITATION_LIFETIME_DAYS,
  renderInvitationText,
} from "../contracts/team.js";
import { completeSetupStep } from "../core/businessScope.js";
import { getDocument } from "../core/documents.js";
import { parseContact } from "../core/input.js";
import { consumeRateLimit, getRateLimitReference } from "../core/rateLimits.js";
import {
  createRecord,
  deleteRecord,
  findRecord,
  preloadRecord,
  updateRecord,
} from "../core/records.js";
import { createFieldRefusal } from "../core/refusals.js";
import { addDuration } from "../core/time.js";
import { getUserContactReference } from "../users/userRecords.js";
import { deliverInvitation } from "./deliverInvitation.js";
import { getInvitationId, listInvitations, requireInvitation } from "./invitationRecords.js";
import { requireNoDenial } from "./requireNoDenial.js";

export const BUSINESS_RATE_LIMIT = {
  name: "invitationsPerBusiness",
  maxCount: 30,
  windowMinutes: 60,
};
const CONTACT_RATE_LIMIT = { name: "invitationsPerContact", maxCount: 5, windowMinutes: 60 };

/** Returns the membership of the user who signs in with `contact`, or null. */
async function findMembershipByContact(scope, contact) {
  const userContact = await getDocument(scope, getUserContactReference(scope, contact));
  return userContact && findRecord(scope, "memberships", userContact.userId);
}

async function requireNonMember(scope, contact) {
  const membership = await findMembershipByContact(scope, contact);
  if (isActiveMember(membership)) {
    const message = `${membership.displayName || "This person"} is already on the team.`;
    throw createFieldRefusal("contact", message, "already_member");
  }
}

/** Returns the `[limit, key]` of each rate limit on an invitation to `contact`. */
function listRateLimits({ business }, contact) {
  return [
    [BUSINESS_RATE_LIMIT, business.id],
    [CONTACT_RATE_LIMIT, `${business.id}:${contact}`],
  ];
}

function preloadContactChecks(scope, contact) {
  const limitReferences = listRateLimits(scope, contact).map(([limit, key]) =>
    getRateLimitReference(scope.services, limit, key),
  );
  scope.transaction.preload(getUserContactReference(scope, contact), ...limitReferences);
  preloadRecord(scope, "memberships", getInvitationId(contact));
}

/** A phone number has to wait for the business, whose country is needed to normalize it. */
export function preloadEmailChecks(scope) {
  const email = normalizeEmail(scope.input.contact);
  if (email) preloadContactChecks(scope, email);
}

/** Creates an invitation, or renews `storedInvitation`, and sends its message after the commit. */
async function issueInvitation(scope, { inviteContact, permissions }, storedInvitation) {
  const { services, transaction, now, user, business, membership } = scope;
  requireNoDenial(findGrantDenial(membership, permissions));
  await Promise.all([
    requireNonMember(scope, inviteContact),
    ...listRateLimits(scope, inviteContact).map(([limit, key]) =>
      consumeRateLimit(scope, limit, key),
    ),
  ]);

  const isFromOwnPhone = getContactType(inviteContact) === "phone" && !services.smsSender;
  const fields = {
    userId: null,
    displayName: null,
    inviteContact,
    role: "pro",
    permissions,
    listed: false,
    status: "invited",
    deliveryStatus: isFromOwnPhone ? "own_phone" : "sending",
    invitedByUserId: user.id,
    invitedByName: user.displayName || business.name,
    invitedAt: now,
    expiresAt: addDuration(now, { days: INVITATION_LIFETIME_DAYS }),
  };
  const invitation = storedInvitation
    ? updateRecord(scope, "memberships", storedInvitation, fields)
    : createRecord(scope, "memberships", { id: getInvitationId(inviteContact), ...fields });

  if (isFromOwnPhone) {
    const textDraft = { phone: inviteContact, body: renderInvitationText(business, invitation) };
    return { membershipId: invitation.id, textDraft };
  }
  transaction.afterCommit(() => deliverInvitation(services, business, invitation));
  return { membershipId: invitation.id };
}

export async function inviteMember(scope) {
  const { input, business, now } = scope;
  const inviteContact = parseContact(input.contact, business.countryCode);
  preloadContactChecks(scope, inviteContact);
  const [[storedInvitation]] = await Promise.all([
    listInvitations(scope, [inviteContact]),
    findMembershipByContact(scope, inviteContact), // Loaded for `requireNonMember`.
  ]);
  if (storedInvitation && getMembershipStatus(storedInvitation, now) === "invited") {
    const message = "They already have an invitation. You can resend it from Team.";
    throw createFieldRefusal("contact", message, "already_invited");
  }
  completeSetupStep(scope, "team");
  const { permissions } = input;
  return issueInvitation(scope, { inviteContact, permissions }, storedInvitation);
}

export async function resendInvitation(scope) {
  const invitation = await requireInvitation(scope, scope.input.membershipId);
  return issueInvitation(scope, invitation, invitation);
}

export async function revokeInvitation(scope) {
  deleteRecord(scope, "memberships", await requireInvitation(scope, scope.input.membershipId));
}
