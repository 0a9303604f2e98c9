import { jest } from "@jest/globals";
import { GrpcStatus } from "firebase-admin/firestore";
import { logger } from "firebase-functions";
import { runTransaction } from "sentby-functions/core/transactions.js";
import { createReviewLink, postForm } from "../../support/reviewLinks.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

beforeEach(() => {
  jest.spyOn(logger, "warn").mockReturnValue();
});
afterEach(() => jest.restoreAllMocks());

/** The SDK rejects with this error when a transaction has used all its attempts. */
function exhaustTransactions() {
  const error = Object.assign(new Error("Too much contention"), { code: GrpcStatus.ABORTED });
  jest.spyOn(backend.services.firestore, "runTransaction").mockRejectedValue(error);
}

test("an operation that exhausts its attempts is refused as retryable", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  exhaustTransactions();

  await expect(owner.createCustomer({ name: "Dana Reyes" })).rejects.toMatchObject({
    code: "unavailable",
    details: { reason: "busy", isRetryable: true },
  });
});

test("a bulk send that exhausts its attempts is refused as a whole, so that it is retried", async () => {
  const { owner, customer } = await backend.createBusinessFixture();
  exhaustTransactions();

  const sendPromise = owner.sendBulkReviewRequests({
    customerIds: [customer.id],
    channel: "email",
  });

  await expect(sendPromise).rejects.toMatchObject({ details: { reason: "busy" } });
});

test("a review that exhausts its attempts returns the form with the typed text", async () => {
  const { owner, customer } = await backend.createBusinessFixture();
  const { url } = await createReviewLink(owner, { customer });
  exhaustTransactions();

  const { status, html } = await postForm(url, { stars: "5", text: "Tidy work." });

  expect(status).toBe(503);
  expect(html).toContain("Tidy work.</textarea>");
});

test("a read that outlives its failed transaction is refused, so it takes no lock", async () => {
  const { services } = backend;
  let failedTransaction;
  await runTransaction({ services }, ({ transaction }) => {
    failedTransaction = transaction;
    throw new Error("Refused");
  }).catch(() => {});

  const readPromise = failedTransaction.getAll(services.firestore.doc("businesses/any"));

  await expect(readPromise).rejects.toThrow("Read after the transaction ended");
});
