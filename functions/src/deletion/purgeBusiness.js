import { LINK_COLLECTION_NAMES } from "../customers/customerReferences.js";
import { getBusinessReference } from "../core/records.js";
import { deleteMatches } from "./processMatches.js";

/** Deletes everything that is stored for a deleted business. Safe to repeat. */
export async function purgeBusiness(services, businessId) {
  const { firestore } = services;
  const outsideCollections = [
    ...LINK_COLLECTION_NAMES.map((name) => firestore.collection(name)),
    firestore.collectionGroup("notifications"),
  ];
  await firestore.recursiveDelete(getBusinessReference({ services }, businessId));
  for (const collection of outsideCollections) {
    await deleteMatches(collection.where("businessId", "==", businessId));
  }
}
