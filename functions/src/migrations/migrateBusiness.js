import { isInvitation } from "../contracts/team.js";
import {
  loadBusinessScope,
  runBusinessTransaction,
  updateBusiness,
} from "../core/businessScope.js";
import { queryDocuments } from "../core/documents.js";
import { createRecord, deleteRecord, getCollection } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";
import { getIndexCollection } from "../recordIndex/indexDocuments.js";
import { INDEXED_COLLECTION_NAMES } from "../recordIndex/indexEntries.js";
import { updateIndex } from "../recordIndex/updateIndex.js";
import { getInvitationId } from "../team/invitationRecords.js";
import { CURRENT_FORMAT_VERSION } from "./formatVersion.js";

export const MIGRATION_PAGE_SIZE = 100;

/** Calls `processRecord(pageScope, record)` for every record, in one transaction per page. */
async function processCollection({ services, business }, collectionName, processRecord) {
  let records = [];
  do {
    const lastId = records.at(-1)?.id;
    records = await runBusinessTransaction(services, business.id, async (pageScope) => {
      const collection = getCollection(pageScope, collectionName);
      const query = collection.orderBy("__name__").limit(MIGRATION_PAGE_SIZE);
      const page = await queryDocuments(pageScope, lastId ? query.startAfter(lastId) : query);
      page.forEach((record) => processRecord(pageScope, record));
      return page;
    });
  } while (records.length === MIGRATION_PAGE_SIZE);
}

async function rebuildIndex(scope) {
  await scope.services.firestore.recursiveDelete(getIndexCollection(scope));
  for (const collectionName of INDEXED_COLLECTION_NAMES) {
    await processCollection(scope, collectionName, (pageScope, record) =>
      updateIndex(pageScope, collectionName, null, record),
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

function setFormatVersion(scope, formatVersion) {
  return runTransaction(scope, (versionScope) => updateBusiness(versionScope, { formatVersion }));
}

/**
 * Brings a business to the current format. Safe to repeat, and to run while the business is in use:
 * operations always write the current format, and read by queries until this has finished.
 */
export async function migrateBusiness(services, businessId) {
  const scope = await loadBusinessScope({ services }, businessId);
  await setFormatVersion(scope, 1);
  await rebuildIndex(scope);
  await processCollection(scope, "memberships", moveInvitation);
  await setFormatVersion(scope, CURRENT_FORMAT_VERSION);
}
