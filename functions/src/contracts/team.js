import { hasPermission, isOwner, PERMISSIONS } from "./access.js";
import { formatContact } from "./contacts.js";

export const INVITATION_LIFETIME_DAYS = 7;

export const ROLE_LABELS = { owner: "Owner", pro: "Pro" };

/** The statuses of a membership document that is an invitation, and so has no user yet. */
export const INVITATION_STATUSES = ["invited", "expired", "declined"];

export function isInvitation(membership) {
  return INVITATION_STATUSES.includes(membership.status);
}

/** Returns the status at `now`, since the scheduled job marks an expired invitation only later. */
export function getMembershipStatus(membership, now) {
  const isOverdue = membership.status === "invited" && membership.expiresAt <= now;
  return isOverdue ? "expired" : membership.status;
}

// Each function below returns why the membership `actor`, which has manageTeam, may not make a
// change, or null. The server refuses with the message and the app disables the control with it.

export function findMemberChangeDenial(actor, member) {
  return isOwner(member) && !isOwner(actor) ? "Only an owner can change an owner." : null;
}

export function findPermissionChangeDenial(actor, member) {
  if (isOwner(member)) return "Owners have every permission.";
  return member.id === actor.id ? "You can’t change your own permissions." : null;
}

export function findGrantDenial(actor, permissions) {
  const missingName = Object.keys(permissions).find(
    (name) => permissions[name] && !hasPermission(actor, name),
  );
  return missingName
    ? `You can’t give “${PERMISSIONS[missingName].label}” because you don’t have it.`
    : null;
}

/** Returns the `heading` and `instruction` of the message that announces `invitation`. */
export function buildInvitationMessage(business, { invitedByName, inviteContact }) {
  const contactText = formatContact(inviteContact, business.countryCode);
  return {
    heading: `${invitedByName} invited you to join ${business.name} on Sentby`,
    instruction: `Get the Sentby app and sign in with ${contactText} within ${INVITATION_LIFETIME_DAYS} days to accept.`,
  };
}

export function renderInvitationText(business, invitation) {
  const { heading, instruction } = buildInvitationMessage(business, invitation);
  return `${heading}. ${instruction}`;
}
