import { createPermissions } from "sentby-functions/contracts/access.js";
import { approveJoinRequest } from "sentby-functions/groups/groupAdministration.js";

export function inviteContact(inviter, contact, permissionNames = ["requestReviews"]) {
  return inviter.inviteMember({ contact, permissions: createPermissions(permissionNames) });
}

export async function joinGroup(backend, owner, groupId) {
  await owner.requestToJoinGroup({ groupId });
  await approveJoinRequest(backend.services, { businessId: owner.businessId, groupId });
}
