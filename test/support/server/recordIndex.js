import { migrateBusiness } from "sentby-functions/migrations/migrateBusiness.js";

/** Returns a sorted line of text for each entry in the record index of a business fixture. */
export async function readStoredIndex({ listRecords }) {
  const indexDocuments = await listRecords("recordIndex");
  return indexDocuments
    .flatMap((indexDocument) =>
      indexDocument.entries.map(({ collectionName, id, contactHashes }) =>
        [indexDocument.id, collectionName, id, ...contactHashes].join(" "),
      ),
    )
    .sort();
}

/** Builds the index again from the records, and returns its `readStoredIndex`. */
export async function readRebuiltIndex(fixture) {
  await migrateBusiness(fixture.services, fixture.businessId);
  return readStoredIndex(fixture);
}
