import { idSchema } from "../contracts/fields.js";
import { loadBusinessScope } from "../core/businessScope.js";
import { getDocument } from "../core/documents.js";
import { createNotFoundRefusal } from "../core/refusals.js";

// A link is the server-only document `collectionName`/`token`: `{ businessId, customerId, ... }`.

export function getLinkReference({ services }, collectionName, token) {
  return services.firestore.collection(collectionName).doc(token);
}

export function createMissingLinkRefusal() {
  return createNotFoundRefusal("This link is incomplete or no longer works.");
}

/** Returns `scope` with the `link` of `token` and its `business`, or throws a `not_found` refusal. */
export async function loadLinkScope(scope, collectionName, token) {
  const link =
    idSchema.safeParse(token).success &&
    (await getDocument(scope, getLinkReference(scope, collectionName, token)));
  if (!link) throw createMissingLinkRefusal();
  return loadBusinessScope({ ...scope, link }, link.businessId);
}
