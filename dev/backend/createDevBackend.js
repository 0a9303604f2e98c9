import { randomUUID } from "node:crypto";
import { deleteApp } from "firebase-admin/app";
import { normalizeContact } from "sentby-functions/contracts/contacts.js";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { getDocument, queryDocuments } from "sentby-functions/core/documents.js";
import { executeOperation } from "sentby-functions/core/executeOperation.js";
import { runTransaction } from "sentby-functions/core/transactions.js";
import { runScheduledJobs } from "sentby-functions/runScheduledJobs.js";
import { findOrCreateUser, getUserReference } from "sentby-functions/users/userRecords.js";
import { createDevServices } from "./createDevServices.js";

/**
 * Runs the server's code in this process against the emulators, for demo data, tests, screenshots
 * and benchmarks. `options` are those of `createDevServices`.
 */
export function createDevBackend(options) {
  const services = createDevServices(options);
  const scope = { services };

  /** Returns a client with one method per operation, which adds `businessId` to the input. */
  function createClient({ userId, contact, businessId }) {
    const client = {
      userId,
      contact,
      businessId,
      withBusiness: (otherId) => createClient({ userId, contact, businessId: otherId }),
    };
    for (const operationName of Object.keys(operationContracts)) {
      client[operationName] = (input, { idempotencyKey = randomUUID() } = {}) =>
        executeOperation(services, {
          userId,
          data: { operationName, input: { businessId, ...input }, idempotencyKey },
        });
    }
    return client;
  }

  /** Returns the client of the user who owns `contact`, creating the user if needed. */
  async function signIn({ contact: contactText, displayName }) {
    const contact = normalizeContact(contactText);
    const userId = await runTransaction(scope, (transactionScope) =>
      findOrCreateUser(transactionScope, contact),
    );
    if (displayName) await getUserReference(scope, userId).update({ displayName });
    return createClient({ userId, contact });
  }

  return {
    services,
    clock: services.clock,
    createClient,
    signIn,
    async createSignInToken(contact) {
      const { userId } = await signIn({ contact });
      return services.auth.createCustomToken(userId);
    },
    async setSubscriptionStatus(businessId, subscriptionStatus) {
      await services.firestore.doc(`businesses/${businessId}`).update({ subscriptionStatus });
    },
    runScheduledJobs: () => runScheduledJobs(services),
    getDocument: (path) => getDocument(scope, services.firestore.doc(path)),
    listDocuments: (path) => queryDocuments(scope, services.firestore.collection(path)),
    async close() {
      await services.firestore.terminate();
      await deleteApp(services.auth.app);
    },
  };
}
