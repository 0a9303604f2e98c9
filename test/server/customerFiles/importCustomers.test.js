import { readFileSync } from "node:fs";
import { sortBy } from "es-toolkit";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { createEmptyBusinessFixture } = backend;

const readSample = (fileName) =>
  readFileSync(new URL(`../../fixtures/customer-import/${fileName}`, import.meta.url));
const toInput = (content) => ({ fileBase64: Buffer.from(content).toString("base64") });
const EXPECTED_RESULTS = JSON.parse(readSample("expected.json"));
const PLAIN_FILE = toInput(readSample("plain.csv"));

test.each(Object.entries(EXPECTED_RESULTS))("imports %s", async (fileName, expected) => {
  const { owner, listRecords } = await createEmptyBusinessFixture();

  const result = await owner.importCustomers(toInput(readSample(fileName)));

  expect(sortBy(await listRecords("customers"), ["name"])).toMatchObject(
    expected.customers.map((customer) => ({
      phone: null,
      email: null,
      optedOut: false,
      ...customer,
    })),
  );
  expect(result).toMatchObject({
    createdCount: expected.customers.length,
    duplicateCount: expected.duplicateCount ?? 0,
    rejectedRows: (expected.rejectedRowNumbers ?? []).map((rowNumber) => ({ rowNumber })),
  });
});

test("saves nothing in a dry run", async () => {
  const { owner, listRecords } = await createEmptyBusinessFixture();

  const result = await owner.importCustomers({
    ...toInput(readSample("square.csv")),
    dryRun: true,
  });

  expect(result.createdCount).toBe(2);
  expect([await listRecords("customers"), await listRecords("contactStates")]).toEqual([[], []]);
});

test("adds nothing when a file is imported twice", async () => {
  const { owner } = await createEmptyBusinessFixture();
  await owner.importCustomers(PLAIN_FILE);

  const result = await owner.importCustomers(PLAIN_FILE);

  expect(result).toMatchObject({ createdCount: 0, duplicateCount: 3 });
});

test("adds each customer once when two imports of a file overlap", async () => {
  const { owner, getSummary } = await createEmptyBusinessFixture();

  await Promise.all([owner.importCustomers(PLAIN_FILE), owner.importCustomers(PLAIN_FILE)]);

  expect(await getSummary()).toMatchObject({ customerCount: 3 });
});

test("sends nothing", async () => {
  const { owner } = await createEmptyBusinessFixture();

  await owner.importCustomers(PLAIN_FILE);

  expect([...backend.mailer.sentMessages, ...backend.smsSender.sentMessages]).toEqual([]);
});

test("skips a row with the name and one contact of a customer in a much larger business", async () => {
  const { owner, addCustomer } = await createEmptyBusinessFixture();
  const names = Array.from({ length: 20 }, (_, index) => `Person ${index}`);
  await owner.importCustomers(toInput(["name", ...names].join("\n")));
  await addCustomer({ name: "Ana Ruíz", email: "ana@example.com" });

  const result = await owner.importCustomers(
    toInput("name,phone,email\nANA RUIZ,503-555-0101,ana@example.com"),
  );

  expect(result).toMatchObject({ createdCount: 0, duplicateCount: 1 });
});

test("does not bring back an imported customer who was erased", async () => {
  const { owner, listRecords } = await createEmptyBusinessFixture();
  await owner.importCustomers(PLAIN_FILE);
  const [customer] = await listRecords("customers");
  await owner.eraseCustomer({ customerId: customer.id });

  const result = await owner.importCustomers(PLAIN_FILE);

  expect(result.createdCount).toBe(0);
});

test("applies a file's opt-out to a customer who is already on file", async () => {
  const { owner, addCustomer } = await createEmptyBusinessFixture();
  const customer = await addCustomer({ name: "Bo Chen", email: "bo@example.com" });
  await owner.importCustomers(toInput(readSample("square.csv")));

  const requestPromise = owner.sendReviewRequest({ customerId: customer.id, channel: "email" });

  await expect(requestPromise).rejects.toMatchObject({
    details: { reason: expect.stringContaining("opted_out") },
  });
});

test("marks a new customer whose contact opted out earlier", async () => {
  const { owner, listRecords } = await createEmptyBusinessFixture();
  await owner.importCustomers(toInput(readSample("square.csv")));

  await owner.importCustomers(toInput("name,email\nMei Chen,bo@example.com"));

  const customers = await listRecords("customers");
  expect(customers.find(({ name }) => name === "Mei Chen").optedOut).toBe(true);
});

test("refuses a file over 5 MB", async () => {
  const { owner } = await createEmptyBusinessFixture();

  const resultPromise = owner.importCustomers(toInput("x".repeat(5 * 1024 * 1024 + 3)));

  await expect(resultPromise).rejects.toMatchObject({ message: expect.stringContaining("5 MB") });
});
