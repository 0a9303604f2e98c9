import { jest } from "@jest/globals";
import { Transaction } from "firebase-admin/firestore";
import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { queryDocuments } from "sentby-functions/core/documents.js";
import { getCollection } from "sentby-functions/core/records.js";
import { setUpBackend } from "../support/server/setUpBackend.js";

const { createBusinessFixture, services } = setUpBackend();

function buildNameQuery(scope, name) {
  return getCollection(scope, "customers").where("name", "==", name);
}

afterEach(() => jest.restoreAllMocks());

test("fetches a repeated query once", async () => {
  const { businessId, customer } = await createBusinessFixture();
  const getSpy = jest.spyOn(Transaction.prototype, "get");

  const customers = await runBusinessTransaction(services, businessId, async (scope) => {
    await queryDocuments(scope, buildNameQuery(scope, customer.name));
    return queryDocuments(scope, buildNameQuery(scope, customer.name));
  });

  expect(customers).toEqual([customer]);
  expect(getSpy).toHaveBeenCalledTimes(1);
});

test("does not answer a query with the results of a different earlier one", async () => {
  const { businessId, customer } = await createBusinessFixture();

  const customers = await runBusinessTransaction(services, businessId, async (scope) => {
    await queryDocuments(scope, buildNameQuery(scope, customer.name));
    return queryDocuments(scope, buildNameQuery(scope, "Nobody"));
  });

  expect(customers).toEqual([]);
});
