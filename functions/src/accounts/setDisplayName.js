import { updateRecord } from "../core/records.js";
import { getUserReference } from "../users/userRecords.js";
import { listActiveMemberships } from "./userMemberships.js";

export async function setDisplayName(scope) {
  const { displayName } = scope.input;
  scope.transaction.update(getUserReference(scope, scope.user.id), { displayName });
  for (const membership of await listActiveMemberships(scope, scope.user.id)) {
    const businessScope = { ...scope, business: { id: membership.businessId } };
    updateRecord(businessScope, "memberships", membership, { displayName });
  }
}
