import { isOwner } from "../contracts/access.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";

export function buildOwnerQuery(scope) {
  return getCollection(scope, "memberships")
    .where("role", "==", "owner")
    .where("status", "==", "active");
}

/** In a transaction the query locks the owners, so two of them cannot both leave at once. */
export async function isLastOwner(scope, membership) {
  if (!isOwner(membership)) return false;
  return (await queryDocuments(scope, buildOwnerQuery(scope).limit(2))).length < 2;
}
