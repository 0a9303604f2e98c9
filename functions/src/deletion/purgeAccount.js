import { processDueRecords } from "../core/dueRecords.js";
import { deleteRecord, updateRecord } from "../core/records.js";
import { getUserReference } from "../users/userRecords.js";
import { processMatches } from "./processMatches.js";

function deleteUserRecords(services, collectionName, userId) {
  const query = services.firestore.collectionGroup(collectionName).where("userId", "==", userId);
  return processDueRecords(services, query, (scope, record) =>
    deleteRecord(scope, collectionName, record),
  );
}

/** The customer record belongs to the business, so it stays and only loses its user. */
function unlinkCustomers(services, userId) {
  const customers = services.firestore.collectionGroup("customers");
  const query = customers.where("consumerUserId", "==", userId);
  return processDueRecords(services, query, (scope, customer) => {
    updateRecord(scope, "customers", customer, { consumerUserId: null });
  });
}

function deleteProblemReports({ firestore }, userId) {
  const query = firestore.collection("problemReports").where("userId", "==", userId);
  return processMatches(query, (references) =>
    Promise.all(references.map((reference) => firestore.recursiveDelete(reference))),
  );
}

/** Deletes everything that is stored for a deleted user. Safe to repeat. */
export async function purgeAccount(services, userId) {
  // Unlike `deleteUser`, `deleteUsers` accepts a user who is already deleted.
  const { errors } = await services.auth.deleteUsers([userId]);
  if (errors.length > 0) throw errors[0].error;
  await services.firestore.recursiveDelete(getUserReference({ services }, userId));
  for (const collectionName of ["memberships", "followers", "consumerLinks"]) {
    await deleteUserRecords(services, collectionName, userId);
  }
  await unlinkCustomers(services, userId);
  await deleteProblemReports(services, userId);
}
