import { maxBy, minBy } from "es-toolkit";
import { getContacts } from "../contracts/contacts.js";
import { findRecord, requireRecord, updateRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { runTransaction } from "../core/transactions.js";
import { replaceAnswers } from "../referrals/replaceAnswers.js";
import { mayHaveFailedRequest } from "../requests/failedRequests.js";
import { optOutContacts } from "./contactStates.js";
import { buildCustomerIdentity, requireCustomer } from "./customerRecords.js";
import { erasePersonalFields } from "./erasePersonalFields.js";
import { rewriteCustomerCopies } from "./rewriteCustomerCopies.js";

function checkSameConsumer(source, target) {
  const userIds = new Set([source.consumerUserId, target.consumerUserId].filter(Boolean));
  if (userIds.size > 1) {
    const message = "These two use different Sentby accounts, so they can’t be merged.";
    throw createRefusal("different_consumers", message);
  }
}

function buildMergedFields(source, target) {
  const getLatest = (fieldName) => maxBy([source[fieldName], target[fieldName]], Number) ?? null;
  return {
    ...buildCustomerIdentity({
      name: target.name,
      phone: target.phone ?? source.phone,
      email: target.email ?? source.email,
    }),
    consumerUserId: target.consumerUserId ?? source.consumerUserId,
    optedOut: source.optedOut || target.optedOut,
    cooldownEndsAt: getLatest("cooldownEndsAt"),
    lastRequestedAt: getLatest("lastRequestedAt"),
    hasHadFailedRequest: [source, target].some(mayHaveFailedRequest),
    lastThankedAt: getLatest("lastThankedAt"),
    lastActivityAt: getLatest("lastActivityAt"),
    createdAt: minBy([source.createdAt, target.createdAt], Number),
  };
}

/** Gives `target` the earlier of the two records' answers, ignoring one that names either record. */
async function mergeOwnAnswers(scope, source, target) {
  const customerIds = [target.id, source.id];
  const storedAnswers = await Promise.all(
    customerIds.map((id) => findRecord(scope, "referralAnswers", id)),
  );
  const removedAnswers = storedAnswers.filter(Boolean);
  const keptAnswer = minBy(
    removedAnswers.filter(({ referrerCustomerId }) => !customerIds.includes(referrerCustomerId)),
    ({ answeredAt }) => answeredAt.getTime(),
  );
  const targetFields = { id: target.id, customerId: target.id, customerName: target.name };
  const addedAnswers = keptAnswer ? [{ ...keptAnswer, ...targetFields }] : [];
  await replaceAnswers(scope, { removedAnswers, addedAnswers });
}

async function startMerge(scope) {
  const { sourceCustomerId, targetCustomerId } = scope.input;
  const { mergedIntoId } = await requireRecord(scope, "customers", sourceCustomerId);
  if (mergedIntoId === targetCustomerId) return;

  const source = await requireCustomer(scope, sourceCustomerId);
  const target = await requireCustomer(scope, targetCustomerId);
  checkSameConsumer(source, target);
  const mergedCustomer = updateRecord(
    scope,
    "customers",
    target,
    buildMergedFields(source, target),
  );
  if (mergedCustomer.optedOut) optOutContacts(scope, [source, target].flatMap(getContacts));
  erasePersonalFields(scope, source, { mergedIntoId: target.id });
  await mergeOwnAnswers(scope, source, target);
}

/** Moves everything of the source customer to the target, whose name and contacts take priority. */
export async function mergeCustomers(scope) {
  await runTransaction(scope, startMerge);
  await rewriteCustomerCopies(scope, scope.input.sourceCustomerId);
  return { customerId: scope.input.targetCustomerId };
}
