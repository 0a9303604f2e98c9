import { jest } from "@jest/globals";
import { range } from "es-toolkit";
import { Transaction } from "firebase-admin/firestore";
import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { createCustomerRecord } from "sentby-functions/customers/customerRecords.js";
import { MAX_INDEX_ENTRY_COUNT } from "sentby-functions/recordIndex/updateIndex.js";
import { createDealFixture } from "../support/deals.js";
import { setUpBackend } from "../support/server/setUpBackend.js";

const backend = setUpBackend();

afterEach(() => jest.restoreAllMocks());

function addNamesakes({ businessId, customer }, namesakeCount) {
  return runBusinessTransaction(backend.services, businessId, (scope) => {
    for (const index of range(namesakeCount)) {
      createCustomerRecord(scope, { name: customer.name, email: `namesake${index}@example.com` });
    }
  });
}

/** Returns the id of the customer whom the first action of a new user links. */
async function linkNewConsumer({ createConsumer, getRecord }, { name, email }) {
  const consumer = await createConsumer({ displayName: name, contact: email });
  await consumer.leaveReview({ stars: 5 });
  return (await getRecord("consumerLinks", consumer.userId)).customerId;
}

test("issues a customer's first code without a query", async () => {
  const { customer, contentId, createConsumer } = await createDealFixture(backend);
  const consumer = await createConsumer({ displayName: customer.name, contact: customer.email });
  const querySpy = jest.spyOn(Transaction.prototype, "get");

  await consumer.requestRedemption({ contentId });

  expect(querySpy).not.toHaveBeenCalled();
});

test.each([
  ["a few", 3],
  ["more than an index document holds", MAX_INDEX_ENTRY_COUNT],
])("finds a customer among namesakes: %s", async (_, namesakeCount) => {
  const fixture = await createDealFixture(backend);
  await addNamesakes(fixture, namesakeCount);

  const customerId = await linkNewConsumer(fixture, fixture.customer);

  expect(customerId).toBe(fixture.customer.id);
});

test("stops listing the customers of a name that too many have", async () => {
  const fixture = await backend.createBusinessFixture();

  await addNamesakes(fixture, MAX_INDEX_ENTRY_COUNT);

  expect(await fixture.listRecords("recordIndex")).toEqual([
    { id: expect.any(String), isOverflowing: true },
  ]);
});

describe.each([
  ["name", { name: "Alex Lindqvist" }],
  ["email", { email: "alex.new@example.com" }],
])("after a change of a customer's %s", (_, changes) => {
  async function createChangedFixture() {
    const fixture = await createDealFixture(backend);
    const { id: customerId, name, email } = fixture.customer;
    await fixture.owner.updateCustomer({ customerId, name, email, ...changes });
    return fixture;
  }

  test("finds the customer by the new value", async () => {
    const fixture = await createChangedFixture();

    const customerId = await linkNewConsumer(fixture, { ...fixture.customer, ...changes });

    expect(customerId).toBe(fixture.customer.id);
  });

  test("does not find the customer by the old value", async () => {
    const fixture = await createChangedFixture();

    const customerId = await linkNewConsumer(fixture, fixture.customer);

    expect(customerId).not.toBe(fixture.customer.id);
  });
});

test("keeps no index document of an erased customer", async () => {
  const { owner, customer, listRecords } = await backend.createBusinessFixture();

  await owner.eraseCustomer({ customerId: customer.id });

  expect(await listRecords("recordIndex")).toEqual([]);
});

test("lists every customer of one name who is created at the same time", async () => {
  const { owner, listRecords } = await backend.createEmptyBusinessFixture();

  await Promise.all(range(3).map(() => owner.createCustomer({ name: "Dana Reyes" })));

  const [indexDocument] = await listRecords("recordIndex");
  expect(indexDocument.entries).toHaveLength(3);
});
