import { noop, range } from "es-toolkit";
import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { createCustomerRecord } from "sentby-functions/customers/customerRecords.js";
import {
  migrateBusiness,
  MIGRATION_PAGE_SIZE,
} from "sentby-functions/migrations/migrateBusiness.js";
import { convertToVersion1 } from "../../support/server/convertToVersion1.js";
import { interruptTransactions } from "../../support/server/interruptTransactions.js";
import { readStoredIndex, readRebuiltIndex } from "../../support/server/recordIndex.js";
import { runBeforeTransaction } from "../../support/server/runBeforeTransaction.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";

const backend = setUpBackend();
const { services } = backend;

/** The start, the emptying of the index, and the only page of customers. */
const TRANSACTION_COUNT_THROUGH_CUSTOMERS = 3;

/** Returns a business of version 1 with more customers than one page holds. */
async function createVersion1Fixture() {
  const fixture = await backend.createBusinessFixture();
  await runBusinessTransaction(services, fixture.businessId, (scope) => {
    for (const index of range(MIGRATION_PAGE_SIZE)) {
      createCustomerRecord(scope, { name: `Neighbor ${index}` });
    }
  });
  await convertToVersion1(fixture);
  return fixture;
}

test("indexes more customers than one page holds", async () => {
  const fixture = await createVersion1Fixture();

  await migrateBusiness(services, fixture.businessId);

  expect(await readStoredIndex(fixture)).toHaveLength(MIGRATION_PAGE_SIZE + 1);
});

test("keeps every field of the memberships, and their number", async () => {
  const fixture = await backend.createEmptyBusinessFixture();
  await inviteContact(fixture.owner, "sam@example.com");
  const memberships = await fixture.listRecords("memberships");
  await convertToVersion1(fixture);

  await migrateBusiness(services, fixture.businessId);

  expect(await fixture.listRecords("memberships")).toEqual(memberships);
});

test("keeps the index right when a customer is renamed after their page", async () => {
  const fixture = await backend.createBusinessFixture();
  runBeforeTransaction(services, TRANSACTION_COUNT_THROUGH_CUSTOMERS, () =>
    fixture.owner.updateCustomer({ customerId: fixture.customer.id, name: "Alex Lindqvist" }),
  );

  await migrateBusiness(services, fixture.businessId);

  expect(await readStoredIndex(fixture)).toEqual(await readRebuiltIndex(fixture));
});

test("does not finish after a later migration has emptied the index", async () => {
  const { businessId, getBusiness } = await backend.createBusinessFixture();
  runBeforeTransaction(services, TRANSACTION_COUNT_THROUGH_CUSTOMERS, () =>
    interruptTransactions(services, 2, () => migrateBusiness(services, businessId).catch(noop)),
  );

  await expect(migrateBusiness(services, businessId)).rejects.toThrow("A later migration");

  expect(await getBusiness()).toMatchObject({ formatVersion: 1 });
});

test("drops the entry of a customer whom an older release erased", async () => {
  const fixture = await backend.createBusinessFixture();
  const customerPath = `businesses/${fixture.businessId}/customers/${fixture.customer.id}`;
  await services.firestore.doc(customerPath).update({ erased: true, nameKey: null });

  await migrateBusiness(services, fixture.businessId);

  expect(await readStoredIndex(fixture)).toEqual([]);
});

test("leaves a business at version 1 when it is interrupted", async () => {
  const fixture = await backend.createBusinessFixture();

  await interruptTransactions(services, 2, () =>
    migrateBusiness(services, fixture.businessId).catch(noop),
  );

  expect(await fixture.getBusiness()).toMatchObject({ formatVersion: 1 });
});
