import { getDocument } from "../core/documents.js";
import { createNotFoundRefusal } from "../core/refusals.js";

export function getGroupCollection({ services }) {
  return services.firestore.collection("groups");
}

export async function requireGroup(scope, groupId) {
  const group = await getDocument(scope, getGroupCollection(scope).doc(groupId));
  if (!group) throw createNotFoundRefusal("We can’t find that group.");
  return group;
}

export function getPublicGroup({ id, name, townName, description, area }) {
  return { groupId: id, name, townName, description, area };
}
