import { HttpsError } from "firebase-functions/https";

/**
 * Returns the error for a request that breaks a product rule. `reason` is stable for callers,
 * `message` is shown to the user, and `details` holds JSON values such as `retryAt`.
 */
export function createRefusal(reason, message, { code = "failed-precondition", ...details } = {}) {
  return new HttpsError(code, message, { reason, ...details });
}

export function createFieldRefusal(fieldName, message, reason = "invalid_input") {
  return createRefusal(reason, message, { code: "invalid-argument", fieldName });
}

export function createPermissionRefusal(message) {
  return createRefusal("permission_denied", message, { code: "permission-denied" });
}

export function createNotFoundRefusal(message = "This no longer exists.") {
  return createRefusal("not_found", message, { code: "not-found" });
}

/** For a transaction that contention aborted. The same call can succeed a moment later. */
export function createBusyRefusal() {
  const message = "Sentby is busy right now. Try again in a moment.";
  return createRefusal("busy", message, { code: "unavailable", isRetryable: true });
}

export function isRefusal(error) {
  return error instanceof HttpsError;
}
