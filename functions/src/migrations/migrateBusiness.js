import { isInvitation } from "../contracts/team.js";
import { runBusinessTransaction, updateBusiness } from "../core/businessScope.js";
import { createToken } from "../core/crypto.js";
import { queryDocuments } from "../core/documents.js";
import { createRecord, deleteRecord, getCollection } from "../core/records.js";
import { INDEXED_COLLECTION_NAMES } from "../recordIndex/indexEntries.js";
import { updateIndex } from "../recordIndex/updateIndex.js";
import { getInvitationId } from "../team/invitationRecords.js";
import { CURRENT_FORMAT_VERSION } from "./formatVersion.js";

export const MIGRATION_PAGE_SIZE = 100;

/** Only the latest migration of a business may write, since each one starts by emptying the index. */
function runMigrationStep({ services, businessId, migrationId }, callback) {
  return runBusinessTransaction(services, businessId, (scope) => {
    if (scope.business.migrationId !== migrationId) {
      throw new Error(`A later migration of businessId=${businessId} replaced this one`);
    }
    return callback(scope);
  });
}

/** Calls `processRecord(scope, record)` for every record, in one transaction per page. */
async function processCollection(migration, collectionName, processRecord) {
  let records = [];
  do {
    const lastId = records.at(-1)?.id;
    records = await runMigrationStep(migration, async (scope) => {
      const collection = getCollection(scope, collectionName);
      const query = collection.orderBy("__name__").limit(MIGRATION_PAGE_SIZE);
      const page = await queryDocuments(scope, lastId ? query.startAfter(lastId) : query);
      page.forEach((record) => processRecord(scope, record));
      return page;
    });
  } while (records.length === MIGRATION_PAGE_SIZE);
}

async function rebuildIndex(migration) {
  await processCollection(migration, "recordIndex", (scope, indexDocument) =>
    deleteRecord(scope, "recordIndex", indexDocument),
  );
  for (const collectionName of INDEXED_COLLECTION_NAMES) {
    await processCollection(migration, collectionName, (scope, record) =>
      updateIndex(scope, collectionName, null, record),
    );
  }
}

function moveInvitation(scope, membership) {
  if (!isInvitation(membership)) return;
  const id = getInvitationId(membership.inviteContact);
  if (id === membership.id) return;
  deleteRecord(scope, "memberships", membership);
  createRecord(scope, "memberships", { ...membership, id });
}

/**
 * Brings a business to the current format. Safe to repeat, and to run while the business is in use:
 * operations always write the current format, and read by queries until this has finished.
 */
export async function migrateBusiness(services, businessId) {
  const migration = { services, businessId, migrationId: createToken() };
  await runBusinessTransaction(services, businessId, (scope) =>
    updateBusiness(scope, { formatVersion: 1, migrationId: migration.migrationId }),
  );
  await rebuildIndex(migration);
  await processCollection(migration, "memberships", moveInvitation);
  await runMigrationStep(migration, (scope) =>
    updateBusiness(scope, { formatVersion: CURRENT_FORMAT_VERSION, migrationId: null }),
  );
}
