import { MAX_GROUPS_PER_BUSINESS } from "../contracts/groups.js";
import { createRecord, deleteRecord, findRecord, getCollection } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { requireGroup } from "./groupRecords.js";

async function countGroupMemberships(scope) {
  const snapshot = await scope.transaction.get(getCollection(scope, "groupMemberships").count());
  return snapshot.data().count;
}

function requireGroupCapacity(membershipCount) {
  if (membershipCount >= MAX_GROUPS_PER_BUSINESS) {
    const message = `A business can be in up to ${MAX_GROUPS_PER_BUSINESS} groups. Leave one first.`;
    throw createRefusal("group_limit_reached", message);
  }
}

export async function requestToJoinGroup(scope) {
  const { groupId } = scope.input;
  const [group, groupMembership, membershipCount] = await Promise.all([
    requireGroup(scope, groupId),
    findRecord(scope, "groupMemberships", groupId),
    countGroupMemberships(scope),
  ]);
  if (groupMembership) return;
  requireGroupCapacity(membershipCount);
  createRecord(scope, "groupMemberships", {
    id: group.id,
    groupId: group.id,
    groupName: group.name,
    groupTownName: group.townName,
    businessId: scope.business.id,
    status: "requested",
    requestedAt: scope.now,
    joinedAt: null,
  });
}

/** Ends a membership or withdraws a request. */
export async function leaveGroup(scope) {
  const groupMembership = await findRecord(scope, "groupMemberships", scope.input.groupId);
  if (groupMembership) deleteRecord(scope, "groupMemberships", groupMembership);
}
