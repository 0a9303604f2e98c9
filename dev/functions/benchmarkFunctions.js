import { once } from "es-toolkit";
import { onCall } from "firebase-functions/https";
import { createFunctions } from "sentby-functions/createFunctions.js";
import { createDevServices } from "../backend/createDevServices.js";

const BASELINE_DOCUMENT_IDS = ["first", "second", "third"];

// These services record each message in memory, which leaves mail delivery out of the timings.
const getServices = once(createDevServices);
const { requestCode, verifyCode, executeOperation } = createFunctions(getServices);

/** The baseline of the operation timings: one transaction of 3 reads and 3 writes. */
const runBareTransaction = onCall(() => {
  const { firestore } = getServices();
  const references = BASELINE_DOCUMENT_IDS.map((id) => firestore.doc(`benchmarkBaseline/${id}`));
  return firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...references)) {
      transaction.set(snapshot.ref, { count: (snapshot.get("count") ?? 0) + 1 });
    }
    return {};
  });
});

/** The callables that `npm run benchmark` times. The emulator serves each as `benchmark-<name>`. */
export const benchmark = { requestCode, verifyCode, executeOperation, runBareTransaction };
