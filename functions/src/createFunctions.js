import { once } from "es-toolkit";
import { onCall, onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { BULK_TIMEOUT_MS } from "./contracts/limits.js";
import { executeOperation } from "./core/executeOperation.js";
import { createPagesApp } from "./pages/createPagesApp.js";
import { runScheduledJobs } from "./runScheduledJobs.js";

/**
 * Returns the deployed functions. `createServices` runs on the first invocation, because secrets
 * are not available while the Firebase CLI discovers the functions.
 */
export function createFunctions(createServices) {
  const getServices = once(createServices);
  const getPagesApp = once(() => createPagesApp(getServices()));
  const longRunningOptions = { timeoutSeconds: BULK_TIMEOUT_MS / 1000, memory: "1GiB" };

  return {
    executeOperation: onCall(longRunningOptions, ({ auth, data }) =>
      executeOperation(getServices(), { userId: auth?.uid, data }),
    ),
    servePages: onRequest((request, response) => getPagesApp()(request, response)),
    runScheduledJobs: onSchedule({ schedule: "every 1 minutes", ...longRunningOptions }, () =>
      runScheduledJobs(getServices()),
    ),
  };
}
