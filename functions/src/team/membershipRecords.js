import { createPermissions, PERMISSION_NAMES } from "../contracts/access.js";

/** Returns the fields of an active membership. Its document id must be `user.id`. */
export function buildActiveMembership({ user, role, permissions, inviteContact, invitedAt, now }) {
  return {
    userId: user.id,
    displayName: user.displayName,
    inviteContact: inviteContact ?? user.email ?? user.phone,
    role,
    permissions: role === "owner" ? createPermissions(PERMISSION_NAMES) : permissions,
    listed: true,
    status: "active",
    invitedAt: invitedAt ?? now,
    joinedAt: now,
  };
}
