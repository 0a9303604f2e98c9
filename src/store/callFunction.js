import { httpsCallable } from "firebase/functions";
import { BULK_TIMEOUT_MS, DEFAULT_TIMEOUT_MS } from "sentby-functions/contracts/limits.js";
import { getOperationMode } from "sentby-functions/contracts/operationContracts.js";
import { TIMEOUT_ERROR, UNEXPECTED_ERROR } from "./requestErrors";

/** Settles like `promise`, or rejects with `TIMEOUT_ERROR` after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs = DEFAULT_TIMEOUT_MS) {
  let timer;
  const timeoutPromise = new Promise((resolve, reject) => {
    timer = setTimeout(reject, timeoutMs, TIMEOUT_ERROR);
  });
  return Promise.race([promise, timeoutPromise]).finally(() => clearTimeout(timer));
}

function toRequestError(error) {
  if (error.code === "functions/deadline-exceeded") return TIMEOUT_ERROR;
  if (!error.details?.reason) return UNEXPECTED_ERROR;
  // The SDK appends the HTTP status, as in "Enter a name. [400]".
  const message = error.message.replace(/ \[\d+\]$/, "");
  return { isRetryable: false, ...error.details, message };
}

/** Resolves to the callable's result, or rejects with a request error (see requestErrors.js). */
export function callFunction(services, functionName, data, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const callable = httpsCallable(services.firebase.functions, functionName, { timeout: timeoutMs });
  const resultPromise = callable(data).then(
    (response) => response.data,
    (error) => Promise.reject(toRequestError(error)),
  );
  // The SDK's own timeout starts only after it has refreshed the ID token.
  return applyTimeout(resultPromise, timeoutMs);
}

export function callOperation(services, operationName, input, idempotencyKey) {
  const isBulk = getOperationMode(operationName, input) === "bulk";
  const data = { operationName, input, idempotencyKey };
  return callFunction(services, "executeOperation", data, isBulk ? BULK_TIMEOUT_MS : undefined);
}
