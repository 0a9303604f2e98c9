export const PERMISSIONS = {
  requestReviews: { label: "Request reviews", description: "By text, email or QR code" },
  publish: { label: "Publish", description: "Deals, posts, tips and events" },
  confirmDeals: { label: "Confirm deals", description: "When a customer redeems one" },
  approveReviews: { label: "Approve reviews", description: "Show, hide or report review text" },
  manageTeam: { label: "Manage team", description: "Invite and remove people" },
};

export const PERMISSION_NAMES = Object.keys(PERMISSIONS);

export const SUBSCRIPTION_STATUSES = ["none", "trialing", "active", "past_due", "canceled"];

/** Returns a complete permission set in which only `grantedNames` are true. */
export function createPermissions(grantedNames) {
  return Object.fromEntries(PERMISSION_NAMES.map((name) => [name, grantedNames.includes(name)]));
}

export function isActiveMember(membership) {
  return membership?.status === "active";
}

export function isOwner(membership) {
  return isActiveMember(membership) && membership.role === "owner";
}

export function hasPermission(membership, name) {
  return isOwner(membership) || (isActiveMember(membership) && membership.permissions[name]);
}

export function hasActiveSubscription(business) {
  return business?.subscriptionStatus === "active" || business?.subscriptionStatus === "trialing";
}

const SUBSCRIPTION_BLOCKER = {
  reason: "subscription_inactive",
  message: "This needs an active subscription.",
};

function findPermissionMessage(access, membership) {
  if (access === "signedIn") return null;
  if (!isActiveMember(membership)) return "You’re not on this business’s team.";
  if (access === "member") return null;
  if (access === "owner") return isOwner(membership) ? null : "Only an owner can do this.";
  return hasPermission(membership, access)
    ? null
    : `You need the “${PERMISSIONS[access].label}” permission. Ask an owner to turn it on.`;
}

/**
 * Returns the `{ reason, message }` that prevents `membership` from running the operation of
 * `contract`, or null. The server refuses with it and the app disables the action with it.
 */
export function findAccessBlocker(contract, { business, membership }) {
  const message = findPermissionMessage(contract.access, membership);
  if (message) return { reason: "permission_denied", message };
  if (contract.requiresSubscription && !hasActiveSubscription(business)) {
    return SUBSCRIPTION_BLOCKER;
  }
  return null;
}
