import { once } from "es-toolkit";
import { onRequest } from "firebase-functions/https";
import { createFunctions } from "sentby-functions/createFunctions.js";
import { createDevServices } from "../backend/createDevServices.js";
import { createFakeBillingApp } from "../fakes/server/fakeBillingApp.js";
import { createInboxSenders } from "../fakes/server/inboxSenders.js";

const getServices = once(() => createDevServices(createInboxSenders()));
const getFakeBillingApp = once(() => createFakeBillingApp(getServices()));

// The emulator never fires `runScheduledJobs`; dev/jobTimer.js runs the jobs instead.
export const {
  requestCode,
  verifyCode,
  executeOperation,
  servePages,
  notifyFollowers,
  notifyTeam,
} = createFunctions(getServices);

export const serveFakeBilling = onRequest({ cors: true }, (request, response) =>
  getFakeBillingApp()(request, response),
);

export { benchmark } from "./benchmarkFunctions.js";
