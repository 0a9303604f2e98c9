import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setLogLevel, writeBatch } from "firebase/firestore";
import { FIRESTORE_EMULATOR_HOST } from "../../dev/backend/addresses.js";

/** Resolves to whether the rules allowed `requestPromise`. Any other failure rejects. */
export function isAllowed(requestPromise) {
  return requestPromise.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );
}

/**
 * Loads firestore.rules into a project of its own that holds `documentsByPath`. Returns
 * `getFirestore(userId)`, where a null `userId` is signed out.
 */
export function setUpRules(documentsByPath) {
  const clients = new Map();
  let environment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel("silent");
    const [host, port] = FIRESTORE_EMULATOR_HOST.split(":");
    const rules = await readFile(new URL("../../firestore.rules", import.meta.url), "utf8");
    environment = await initializeTestEnvironment({
      projectId: `demo-sentby-rules-${randomUUID().slice(0, 8)}`,
      firestore: { host, port: Number(port), rules },
    });
    await environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, fields] of Object.entries(documentsByPath)) {
        batch.set(doc(firestore, path), fields);
      }
      return batch.commit();
    });
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });

  return function getFirestore(userId) {
    if (!clients.has(userId)) {
      const context = userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext();
      clients.set(userId, context.firestore());
    }
    return clients.get(userId);
  };
}
