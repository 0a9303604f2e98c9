import { queryDocuments } from "sentby-functions/core/documents.js";
import { CURRENT_FORMAT_VERSION, isMigrated } from "sentby-functions/migrations/formatVersion.js";
import { migrateBusiness } from "sentby-functions/migrations/migrateBusiness.js";

async function migrateUnlessDeleted(services, businessId) {
  try {
    await migrateBusiness(services, businessId);
    console.log(`Migrated businessId=${businessId}.`);
  } catch (error) {
    if (error.details?.reason !== "not_found") throw error;
    console.log(`Skipped businessId=${businessId}, which was deleted meanwhile.`);
  }
}

async function migrateBusinesses(services, { all: includesMigrated }) {
  const query = services.firestore.collection("businesses").select("formatVersion");
  const businesses = (await queryDocuments({ services }, query)).filter(
    (business) => includesMigrated || !isMigrated(business),
  );
  for (const { id } of businesses) await migrateUnlessDeleted(services, id);
  console.log(`Every business has formatVersion=${CURRENT_FORMAT_VERSION}.`);
}

export function addMigrationCommands(program, createAction) {
  program
    .command("migrate")
    .description("bring every business to the current data format")
    .option("--all", "also redo the businesses that are already migrated")
    .action(createAction(migrateBusinesses));
}
