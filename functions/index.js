import { onInit, setGlobalOptions } from "firebase-functions";
import { defineSecret } from "firebase-functions/params";
import { createFunctions } from "./src/createFunctions.js";
import { createProductionServices } from "./src/services/createProductionServices.js";
import { parseSettings } from "./src/services/settings.js";

const secretNames = ["SMTP_URL", "HASH_SECRET", "BILLING_WEBHOOK_SECRET"];
if (process.env.SMS_GATEWAY_URL) secretNames.push("SMS_GATEWAY_TOKEN");
setGlobalOptions({ secrets: secretNames.map((name) => defineSecret(name)) });

let settings;
onInit(() => {
  settings = parseSettings(process.env);
});

export const {
  requestCode,
  verifyCode,
  executeOperation,
  servePages,
  runScheduledJobs,
  notifyFollowers,
  notifyTeam,
} = createFunctions(() => createProductionServices(settings));
