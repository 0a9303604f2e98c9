import { getGroupPagePath, MAX_GROUPS_PER_BUSINESS } from "../contracts/groups.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";

async function loadGroups(scope) {
  const query = getCollection(scope, "groupMemberships")
    .where("status", "==", "member")
    .limit(MAX_GROUPS_PER_BUSINESS);
  const groups = (await queryDocuments(scope, query)).map((membership) => ({
    name: membership.groupName,
    townName: membership.groupTownName,
    path: getGroupPagePath(membership.groupId),
  }));
  return groups.length === 0 ? null : { groups };
}

export const groupsSection = {
  templateName: "partials/groupsSection",
  load: loadGroups,
};
