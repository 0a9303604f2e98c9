import { isOwner } from "../contracts/access.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";

const MAX_LISTED_MEMBER_COUNT = 12;

async function loadListedMembers(scope) {
  const query = getCollection(scope, "memberships")
    .where("status", "==", "active")
    .where("listed", "==", true)
    .orderBy("joinedAt")
    .limit(MAX_LISTED_MEMBER_COUNT);
  const members = (await queryDocuments(scope, query))
    .filter(({ displayName }) => displayName)
    .map((member) => ({ name: member.displayName, isOwner: isOwner(member) }));
  return members.length === 0 ? null : { members };
}

export const teamSection = {
  templateName: "partials/teamSection",
  load: loadListedMembers,
};
