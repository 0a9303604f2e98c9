import { noop, range } from "es-toolkit";
import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { createCustomerRecord } from "sentby-functions/customers/customerRecords.js";
import {
  migrateBusiness,
  MIGRATION_PAGE_SIZE,
} from "sentby-functions/migrations/migrateBusiness.js";
import { convertToVersion1 } from "../../support/server/convertToVersion1.js";
import { interruptTransactions } from "../../support/server/interruptTransactions.js";
import { listIndexEntries, rebuildIndexEntries } from "../../support/server/recordIndex.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";

const backend = setUpBackend();
const { services } = backend;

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

  expect(await listIndexEntries(fixture)).toHaveLength(MIGRATION_PAGE_SIZE + 1);
});

test("keeps every field of the memberships, and their number", async () => {
  const fixture = await backend.createEmptyBusinessFixture();
  await inviteContact(fixture.owner, "sam@example.com");
  const memberships = await fixture.listRecords("memberships");
  await convertToVersion1(fixture);

  await migrateBusiness(services, fixture.businessId);

  expect(await fixture.listRecords("memberships")).toEqual(memberships);
});

test("indexes a rename that happens during the migration", async () => {
  const fixture = await createVersion1Fixture();

  await Promise.all([
    migrateBusiness(services, fixture.businessId),
    fixture.owner.updateCustomer({ customerId: fixture.customer.id, name: "Alex Lindqvist" }),
  ]);

  expect(await listIndexEntries(fixture)).toEqual(await rebuildIndexEntries(fixture));
});

test("drops the entry of a customer whom an older release erased", async () => {
  const fixture = await backend.createBusinessFixture();
  const customerPath = `businesses/${fixture.businessId}/customers/${fixture.customer.id}`;
  await services.firestore.doc(customerPath).update({ erased: true, nameKey: null });

  await migrateBusiness(services, fixture.businessId);

  expect(await listIndexEntries(fixture)).toEqual([]);
});

test("leaves a business at version 1 when it is interrupted", async () => {
  const fixture = await backend.createBusinessFixture();

  await interruptTransactions(services, 2, () =>
    migrateBusiness(services, fixture.businessId).catch(noop),
  );

  expect(await fixture.getBusiness()).toMatchObject({ formatVersion: 1 });
});
