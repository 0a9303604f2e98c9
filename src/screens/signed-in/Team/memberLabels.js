import { isOwner, PERMISSION_NAMES, PERMISSIONS } from "sentby-functions/contracts/access.js";
import { formatContact } from "sentby-functions/contracts/contacts.js";
import { formatDay } from "sentby-functions/contracts/formatting.js";
import { getMembershipStatus } from "sentby-functions/contracts/team.js";

export const CONTACT_ICONS = { email: "mail-outline", phone: "chatbubble-outline" };

export const GRANT_LIMIT_TEXT = "You can give only the permissions that you have.";

const INVITATION_BADGES = {
  invited: { label: "Pending", tone: "warning" },
  expired: { label: "Expired", tone: "neutral" },
  declined: { label: "Declined", tone: "neutral" },
};
const FAILED_BADGE = { label: "Not sent", tone: "error" };

export function getMemberName({ displayName, inviteContact }, countryCode) {
  return displayName || formatContact(inviteContact, countryCode);
}

export function describePermissions(member) {
  const grantedNames = PERMISSION_NAMES.filter((name) => member.permissions[name]);
  if (isOwner(member) || grantedNames.length === PERMISSION_NAMES.length) return "Full access";
  if (grantedNames.length === 0) return "Can only view";
  return grantedNames.map((name) => PERMISSIONS[name].label).join(", ");
}

/** Returns the `badge` props and the `caption` that tell the state of `invitation` now. */
export function describeInvitation(invitation, timeZone) {
  const status = getMembershipStatus(invitation, Date.now());
  const isFailed = status === "invited" && invitation.deliveryStatus === "failed";
  const badge = isFailed ? FAILED_BADGE : INVITATION_BADGES[status];
  const caption =
    status === "invited" && !isFailed
      ? `Expires ${formatDay(invitation.expiresAt, timeZone)}`
      : `Invited ${formatDay(invitation.invitedAt, timeZone)}`;
  return { badge, caption };
}
