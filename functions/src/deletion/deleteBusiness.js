import { foldText } from "../contracts/text.js";
import { queryDocuments } from "../core/documents.js";
import { deleteRecord, getBusinessReference, getCollection } from "../core/records.js";
import { createFieldRefusal } from "../core/refusals.js";
import { schedulePurge } from "./purges.js";

/** Security rules read only the membership, so access ends in this transaction, not in the purge. */
export async function deleteBusiness(scope) {
  const { business, input, transaction } = scope;
  if (foldText(input.confirmationName) !== foldText(business.name)) {
    const message = `That doesn’t match. Type “${business.name}” to confirm.`;
    throw createFieldRefusal("confirmationName", message, "confirmation_mismatch");
  }
  const query = getCollection(scope, "memberships").where("status", "==", "active");
  for (const membership of await queryDocuments(scope, query)) {
    deleteRecord(scope, "memberships", membership);
  }
  transaction.delete(getBusinessReference(scope, business.id));
  schedulePurge(scope, "business", business.id);
}
