import { getDocument } from "./documents.js";
import { getBusinessReference } from "./records.js";
import { createNotFoundRefusal } from "./refusals.js";
import { runTransaction } from "./transactions.js";

export const BUSINESS_NOT_FOUND_MESSAGE = "This business is no longer on Sentby.";

/** Returns `scope` with `business` and `now`, for pages and jobs, which bypass the pipeline. */
export async function loadBusinessScope(scope, businessId) {
  const business = await getDocument(scope, getBusinessReference(scope, businessId));
  if (!business) throw createNotFoundRefusal(BUSINESS_NOT_FOUND_MESSAGE);
  return { now: scope.services.clock.getNow(), ...scope, business };
}

export function runBusinessTransaction(services, businessId, callback) {
  return runTransaction({ services }, async (scope) =>
    callback(await loadBusinessScope(scope, businessId)),
  );
}

/** Applies `changes`, which may use dotted field paths, to the document of `scope.business`. */
export function updateBusiness(scope, changes) {
  scope.transaction.update(getBusinessReference(scope, scope.business.id), changes);
}

/** `stepName` is "profile", "logo", "firstRequest" or "team". */
export function completeSetupStep(scope, stepName) {
  if (!scope.business.setupSteps[stepName]) {
    updateBusiness(scope, { [`setupSteps.${stepName}`]: true });
  }
}
