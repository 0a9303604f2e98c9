import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { systemClock } from "./clock.js";
import { createMailer } from "./mailer.js";
import { createInboxPushService } from "./pushService.js";
import { createHttpSmsSender } from "./smsSender.js";

/** `smsSender` is null when the operator has configured no SMS gateway. */
export function createProductionServices(settings) {
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    settings,
    firestore,
    auth: getAuth(app),
    clock: systemClock,
    mailer: createMailer({ smtpUrl: settings.smtpUrl, fromAddress: settings.mailFromAddress }),
    smsSender: settings.smsGateway && createHttpSmsSender(settings.smsGateway),
    pushService: createInboxPushService({ firestore, clock: systemClock }),
  };
}
