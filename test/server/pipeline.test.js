import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { executeOperation } from "sentby-functions/core/executeOperation.js";
import { operationHandlers } from "sentby-functions/operationHandlers.js";
import { setUpBackend } from "../support/server/setUpBackend.js";

const backend = setUpBackend();
const { createEmptyBusinessFixture, createUser } = backend;

test("has exactly one handler for each contract", () => {
  expect(Object.keys(operationHandlers).sort()).toEqual(Object.keys(operationContracts).sort());
});

test("rejects an unknown operation name", async () => {
  const { userId } = await createUser();

  const resultPromise = executeOperation(backend.services, {
    userId,
    data: { operationName: "constructor" },
  });

  await expect(resultPromise).rejects.toMatchObject({ details: { fieldName: "operationName" } });
});

test("rejects an Auth user who never verified a contact", async () => {
  const { businessId } = await createEmptyBusinessFixture();
  const client = backend.createClient({ userId: "unverified-user", businessId });

  const resultPromise = client.createCustomer({ name: "Ana Ruiz" });

  await expect(resultPromise).rejects.toMatchObject({ code: "unauthenticated" });
});

test("names the invalid field in a refusal", async () => {
  const { owner } = await createEmptyBusinessFixture();

  const resultPromise = owner.createCustomer({ name: " \u200B " });

  await expect(resultPromise).rejects.toMatchObject({
    message: "Enter a name.",
    details: { reason: "invalid_input", fieldName: "name" },
  });
});

test("returns the first result when a call is repeated with the same idempotency key", async () => {
  const { owner } = await createEmptyBusinessFixture();
  const firstResult = await owner.createCustomer({ name: "Ana Ruiz" }, { idempotencyKey: "key" });

  const secondResult = await owner.createCustomer({ name: "Ana Ruiz" }, { idempotencyKey: "key" });

  expect(secondResult).toEqual(firstResult);
});

test("writes once for simultaneous calls with the same idempotency key", async () => {
  const { owner, getSummary } = await createEmptyBusinessFixture();
  const createCustomer = () => owner.createCustomer({ name: "Ana" }, { idempotencyKey: "key" });

  await Promise.all([createCustomer(), createCustomer()]);

  expect(await getSummary()).toMatchObject({ customerCount: 1 });
});

test("scopes an idempotency key to its user", async () => {
  const { owner, addMember, listRecords } = await createEmptyBusinessFixture();
  const pro = await addMember({ permissionNames: ["requestReviews"] });
  await owner.createCustomer({ name: "Ana Ruiz" }, { idempotencyKey: "key" });

  await pro.createCustomer({ name: "Ana Ruiz" }, { idempotencyKey: "key" });

  expect(await listRecords("customers")).toHaveLength(2);
});
