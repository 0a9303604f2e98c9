import { MAX_GROUPS_PER_BUSINESS } from "../contracts/groups.js";
import { createRecord, deleteRecord, findRecord, getCollection } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { requireGroup } from "./groupRecords.js";

async function requireGroupCapacity(scope) {
  const snapshot = await scope.transaction.get(getCollection(scope, "groupMemberships").count());
  if (snapshot.data().count >= MAX_GROUPS_PER_BUSINESS) {
    const message = `A business can be in up to ${MAX_GROUPS_PER_BUSINESS} groups. Leave one first.`;
    throw createRefusal("group_limit_reached", message);
  }
}

export async function requestToJoinGroup(scope) {
  const group = await requireGroup(scope, scope.input.groupId);
  if (await findRecord(scope, "groupMemberships", group.id)) return;
  await requireGroupCapacity(scope);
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
