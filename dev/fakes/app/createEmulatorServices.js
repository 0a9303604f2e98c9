import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import firebaseConfig from "../../../firebase.dev.json";
import packageJson from "../../../package.json";
import { createFirebaseClient } from "../../../src/services/createFirebaseClient";
import { createInboxPushService } from "../../../src/services/createInboxPushService";
import { DEV_PROJECT_ID } from "../../backend/addresses";
import { createFakeBilling } from "./createFakeBilling";

const { emulators } = firebaseConfig;

/**
 * The services that need a backend, connected to the Firebase emulators on `host`.
 * `clientOptions` (`persistence`, `appName`, `firestoreSettings`) go to `createFirebaseClient`.
 */
export function createEmulatorServices({ host = "127.0.0.1", openPage, ...clientOptions }) {
  const firebase = createFirebaseClient({
    options: { projectId: DEV_PROJECT_ID, apiKey: "demo-api-key" },
    ...clientOptions,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(firebase.functions, host, emulators.functions.port);

  const { firestore } = firebase;
  const functionsUrl = `http://${host}:${emulators.functions.port}/${DEV_PROJECT_ID}/us-central1`;

  return {
    firebase,
    config: {
      appVersion: packageJson.version,
      supportEmail: "support@sentby.example",
      pagesBaseUrl: `${functionsUrl}/servePages`,
      planPriceLabel: "$29",
      privacyPolicyUrl: "https://sentby.example/privacy",
      termsUrl: "https://sentby.example/terms",
    },
    createPushService: (userId) => createInboxPushService({ userId, firestore }),
    ...createFakeBilling({ firestore, billingUrl: `${functionsUrl}/serveFakeBilling`, openPage }),
  };
}
