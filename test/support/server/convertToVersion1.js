import { FieldValue } from "firebase-admin/firestore";

/** Stores a business fixture as 1.1.0 did: no version, no record index, generated invitation ids. */
export async function convertToVersion1({ services: { firestore }, businessId }) {
  const business = firestore.doc(`businesses/${businessId}`);
  await business.update({ formatVersion: FieldValue.delete() });
  await firestore.recursiveDelete(business.collection("recordIndex"));
  const invitations = await business.collection("memberships").where("userId", "==", null).get();
  for (const invitation of invitations.docs) {
    await business.collection("memberships").add(invitation.data());
    await invitation.ref.delete();
  }
}
