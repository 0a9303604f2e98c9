import { randomUUID } from "node:crypto";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createFakeClock } from "../fakes/server/fakeClock.js";
import { createFakePushService } from "../fakes/server/fakePushService.js";
import { createRecordingSender } from "../fakes/server/recordingSender.js";
import {
  AUTH_EMULATOR_HOST,
  DEV_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST,
  FUNCTIONS_BASE_URL,
} from "./addresses.js";

/** Returns server services on the emulators. Messages are recorded unless `overrides` has senders. */
export function createDevServices({ projectId = DEV_PROJECT_ID, ...overrides } = {}) {
  process.env.FIRESTORE_EMULATOR_HOST = FIRESTORE_EMULATOR_HOST;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = AUTH_EMULATOR_HOST;
  process.env.METADATA_SERVER_DETECTION = "none";

  const app = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(app);
  const clock = createFakeClock();
  return {
    settings: {
      pagesBaseUrl: `${FUNCTIONS_BASE_URL}/servePages`,
      pagesProxyCount: 1,
      maxCodesPerAddress: 100_000, // Every development call comes from 127.0.0.1.
      hashSecret: "development-hash-secret",
      billingWebhookSecret: "development-billing-webhook-secret",
    },
    firestore,
    auth: getAuth(app),
    clock,
    mailer: createRecordingSender(),
    smsSender: createRecordingSender(),
    pushService: createFakePushService({ firestore, clock }),
    ...overrides,
  };
}
