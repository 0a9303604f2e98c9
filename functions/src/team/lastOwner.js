import { isOwner } from "../contracts/access.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";

/** In a transaction the query locks the owners, so two of them cannot both leave at once. */
export async function isLastOwner(scope, membership) {
  if (!isOwner(membership)) return false;
  const query = getCollection(scope, "memberships")
    .where("role", "==", "owner")
    .where("status", "==", "active")
    .limit(2);
  return (await queryDocuments(scope, query)).length < 2;
}
