import { once } from "es-toolkit";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onCall, onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { requestCode, verifyCode } from "./auth/signIn.js";
import { BULK_TIMEOUT_MS } from "./contracts/limits.js";
import { executeOperation } from "./core/executeOperation.js";
import { getClientAddress } from "./core/rateLimits.js";
import { notifyFollowers } from "./followers/notifyFollowers.js";
import { createPagesApp } from "./pages/createPagesApp.js";
import { notifyTeam } from "./reviews/notificationJobs.js";
import { runScheduledJobs } from "./runScheduledJobs.js";

/** The app calls the functions directly, so only Google's front end precedes them. */
const CALLABLE_PROXY_COUNT = 1;

/**
 * Returns the deployed functions. `createServices` runs on the first invocation, because secrets
 * are not available while the Firebase CLI discovers the functions.
 */
export function createFunctions(createServices) {
  const getServices = once(createServices);
  const getPagesApp = once(() => createPagesApp(getServices()));
  const longRunningOptions = { timeoutSeconds: BULK_TIMEOUT_MS / 1000, memory: "1GiB" };

  function createCallable(handleCall, options = {}) {
    return onCall(options, ({ auth, data, rawRequest }) => {
      const clientAddress = getClientAddress(rawRequest, CALLABLE_PROXY_COUNT);
      return handleCall(getServices(), { userId: auth?.uid, data, clientAddress });
    });
  }

  return {
    requestCode: createCallable(requestCode),
    verifyCode: createCallable(verifyCode),
    executeOperation: createCallable(executeOperation, longRunningOptions),
    servePages: onRequest((request, response) => getPagesApp()(request, response)),
    runScheduledJobs: onSchedule({ schedule: "every 1 minutes", ...longRunningOptions }, () =>
      runScheduledJobs(getServices()),
    ),
    notifyFollowers: onDocumentCreated(
      { document: "businesses/{businessId}/fanOutJobs/{contentId}", ...longRunningOptions },
      ({ params }) => notifyFollowers(getServices(), params),
    ),
    notifyTeam: onDocumentCreated(
      "businesses/{businessId}/reviewNotificationJobs/{reviewId}",
      ({ params }) => notifyTeam(getServices(), params),
    ),
  };
}
