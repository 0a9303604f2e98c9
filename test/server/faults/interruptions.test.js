import { createUniqueEmail } from "../../support/fixtures.js";
import { operationSamples } from "../../support/operationSamples.js";
import { createReviewLink, postForm } from "../../support/reviewLinks.js";
import { interruptTransactions } from "../../support/server/interruptTransactions.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

/** Runs `callback` until it fails at the transaction after the first `allowedCount`. */
async function crashAfter(allowedCount, callback) {
  await expect(interruptTransactions(backend.services, allowedCount, callback)).rejects.toThrow(
    "Interrupted",
  );
}

test("a repeated bulk send messages each customer once after a failure midway", async () => {
  const fixture = await backend.createEmptyBusinessFixture();
  const { client, input } = await operationSamples.sendBulkReviewRequests(fixture);
  const sendRequests = () => client.sendBulkReviewRequests(input, { idempotencyKey: "batch" });
  await crashAfter(1, sendRequests);

  const { results } = await sendRequests();

  expect(results.map(({ outcome }) => outcome)).toEqual(["sent", "sent"]);
  expect(backend.mailer.sentMessages).toHaveLength(2);
});

test("a repeated import adds each customer once after a failure between chunks", async () => {
  const { owner, getSummary } = await backend.createEmptyBusinessFixture();
  const rows = Array.from({ length: 401 }, () => `Ben Carter,${createUniqueEmail()}`);
  const importFile = () =>
    owner.importCustomers({ fileBase64: btoa(["Name,Email", ...rows].join("\n")) });
  await crashAfter(1, importFile);

  const result = await importFile();

  expect(result).toMatchObject({ createdCount: 1, duplicateCount: 400 });
  expect((await getSummary()).customerCount).toBe(401);
});

test("a review link keeps working while its customer's merge is unfinished", async () => {
  const { owner, customer, addCustomer, listRecords } = await backend.createBusinessFixture();
  const target = await addCustomer({ name: "Alexander Moreno" });
  const { url } = await createReviewLink(owner, { customer });
  await crashAfter(1, () =>
    owner.mergeCustomers({ sourceCustomerId: customer.id, targetCustomerId: target.id }),
  );

  await postForm(url, { stars: "5" });

  expect(await listRecords("reviews")).toMatchObject([{ customerId: target.id }]);
});

test("a review link takes no review while its customer's erasure is unfinished", async () => {
  const { owner, customer } = await backend.createBusinessFixture();
  const { url } = await createReviewLink(owner, { customer });
  await crashAfter(4, () => owner.eraseCustomer({ customerId: customer.id }));

  const { status } = await postForm(url, { stars: "5" });

  expect(status).toBe(404);
});
