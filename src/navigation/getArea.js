/** Returns the name of the set of routes that `account`, a `useAccount` result, can reach. */
export function getArea({ isSignedIn, user, businessId, isPersonal }) {
  if (!isSignedIn) return "signedOut";
  if (!user?.displayName) return "onboarding";
  if (businessId) return "business";
  return isPersonal ? "personal" : "picker";
}
