import { isOwner, PERMISSION_NAMES, PERMISSIONS } from "sentby-functions/contracts/access.js";
import { formatContact } from "sentby-functions/contracts/contacts.js";
import { formatDay } from "sentby-functions/contracts/formatting.js";
import { getMembershipStatus } from "sentby-functions/contracts/team.js";

export const CONTACT_ICONS = { email: "mail-outline", phone: "chatbubble-outline" };

export const GRANT_LIMIT_TEXT = "You can give only the permissions that you have.";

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
  const expiryDay = formatDay(invitation.expiresAt, timeZone);
  if (status === "declined") {
    const caption = `Invited ${formatDay(invitation.invitedAt, timeZone)}`;
    return { badge: { label: "Declined", tone: "neutral" }, caption };
  }
  if (status === "expired") {
    return { badge: { label: "Expired", tone: "neutral" }, caption: `Ran out ${expiryDay}` };
  }
  if (invitation.deliveryStatus === "failed") {
    return { badge: { label: "Not sent", tone: "error" }, caption: "The message didn’t go out" };
  }
  return { badge: { label: "Pending", tone: "warning" }, caption: `Expires ${expiryDay}` };
}
