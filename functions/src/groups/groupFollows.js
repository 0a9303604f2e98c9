import { getDocuments } from "../core/documents.js";
import { getUserReference } from "../users/userRecords.js";
import { getGroupCollection, getPublicGroup, requireGroup } from "./groupRecords.js";
import { queryPage } from "./queryPage.js";

const PAGE_SIZE = 20;

function getFollowCollection(scope) {
  return getUserReference(scope, scope.user.id).collection("followedGroups");
}

export async function followGroup(scope) {
  const { id: groupId } = await requireGroup(scope, scope.input.groupId);
  scope.transaction.set(getFollowCollection(scope).doc(groupId), { groupId });
}

export function unfollowGroup(scope) {
  scope.transaction.delete(getFollowCollection(scope).doc(scope.input.groupId));
}

export async function listFollowedGroups(scope) {
  const { documents: follows, nextCursor } = await queryPage(scope, getFollowCollection(scope), {
    fieldName: "groupId",
    cursor: scope.input.cursor,
    pageSize: PAGE_SIZE,
  });
  const references = follows.map(({ groupId }) => getGroupCollection(scope).doc(groupId));
  const groups = await getDocuments(scope, references);
  return { groups: groups.filter(Boolean).map(getPublicGroup), nextCursor };
}
