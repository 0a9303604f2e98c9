import { cloneDeepWith } from "es-toolkit";
import { z } from "zod";
import { findAccessBlocker } from "../contracts/access.js";
import { getOperationMode, operationContracts } from "../contracts/operationContracts.js";
import { operationHandlers } from "../operationHandlers.js";
import { getUserReference } from "../users/userRecords.js";
import { BUSINESS_NOT_FOUND_MESSAGE } from "./businessScope.js";
import { createKeyedHash } from "./crypto.js";
import { getDocuments } from "./documents.js";
import { parseInput } from "./input.js";
import { preloadInputRecords } from "./preloadInputRecords.js";
import { getBusinessReference } from "./records.js";
import { createNotFoundRefusal, createRefusal } from "./refusals.js";
import { addDuration } from "./time.js";
import { runTransaction } from "./transactions.js";

const IDEMPOTENCY_RECORD_LIFETIME = { days: 7 };

const requestSchema = z.object({
  operationName: z.enum(Object.keys(operationContracts), "Update the Sentby app to do this."),
  input: z.unknown().optional(),
  idempotencyKey: z.string().min(1).max(200).nullish(),
});

function createSignedOutRefusal() {
  return createRefusal("signed_out", "Sign in again to continue.", { code: "unauthenticated" });
}

/** Reads the documents of `referencesByName` in one round trip, skipping null references. */
async function getNamedDocuments(scope, referencesByName) {
  const entries = Object.entries(referencesByName).filter(([, reference]) => reference);
  const documents = await getDocuments(
    scope,
    entries.map(([, reference]) => reference),
  );
  return Object.fromEntries(entries.map(([name], index) => [name, documents[index]]));
}

function checkAccess(contract, { input, business, membership }) {
  const blocker = findAccessBlocker(contract, { business, membership: business && membership });
  if (blocker) {
    const code = blocker.reason === "permission_denied" ? "permission-denied" : undefined;
    throw createRefusal(blocker.reason, blocker.message, { code });
  }
  if (input.businessId && !business) throw createNotFoundRefusal(BUSINESS_NOT_FOUND_MESSAGE);
}

function convertDates(result) {
  return cloneDeepWith(result, (value) => (value instanceof Date ? value.getTime() : undefined));
}

async function runHandler(scope, { operationName, userId, idempotencyReference }) {
  const { input, transaction, now } = scope;
  const businessReference = input.businessId && getBusinessReference(scope, input.businessId);
  if (transaction && businessReference) preloadInputRecords(scope, { operationName, userId });
  const { idempotencyRecord, ...documents } = await getNamedDocuments(scope, {
    idempotencyRecord: idempotencyReference,
    user: getUserReference(scope, userId),
    business: businessReference,
    membership: businessReference?.collection("memberships").doc(userId),
  });
  if (!documents.user) throw createSignedOutRefusal();
  // Replay precedes the access check, since the first call may itself have ended the access.
  if (idempotencyRecord?.deleteAt > now) return JSON.parse(idempotencyRecord.resultJson);

  const handlerScope = { ...scope, ...documents, idempotencyReference };
  checkAccess(operationContracts[operationName], handlerScope);
  const result = convertDates((await operationHandlers[operationName](handlerScope)) ?? {});
  if (idempotencyReference) {
    transaction.set(idempotencyReference, {
      resultJson: JSON.stringify(result),
      deleteAt: addDuration(now, IDEMPOTENCY_RECORD_LIFETIME),
    });
  }
  return result;
}

/**
 * Authenticates, validates, checks access and subscription, applies the idempotency key and calls
 * the handler with the scope `{ services, now, input, user, business, membership }`. The scope also
 * has `transaction` and `idempotencyReference` in the default mode, and `idempotencyKey` and
 * `clientAddress` otherwise.
 */
export async function executeOperation(services, { userId, data, clientAddress }) {
  if (!userId) throw createSignedOutRefusal();
  const { operationName, input: rawInput, idempotencyKey } = parseInput(requestSchema, data);
  const contract = operationContracts[operationName];
  const input = parseInput(contract.schema, rawInput ?? {});

  if (getOperationMode(operationName, input)) {
    const scope = { services, input, idempotencyKey, clientAddress, now: services.clock.getNow() };
    return runHandler(scope, { operationName, userId });
  }
  const idempotencyReference =
    idempotencyKey &&
    services.firestore
      .collection("idempotencyRecords")
      .doc(createKeyedHash(services, userId, operationName, idempotencyKey, input));
  return runTransaction({ services, input }, (scope) =>
    runHandler(scope, { operationName, userId, idempotencyReference }),
  );
}
