import { createToken } from "../core/crypto.js";
import { getDocument, getDocuments } from "../core/documents.js";
import { getBusinessReference } from "../core/records.js";
import { getPageUrl } from "../pages/pageUrls.js";
import { createOptOutToken } from "./optOutTokens.js";
import { setRequestStatus } from "./requestRecords.js";
import { restoreMessage } from "./restoreMessage.js";

const TOKEN_PATTERN = /^(?!__.*__$)[\w-]{22}$/;

function getLinkReference({ services }, token) {
  return services.firestore.collection("reviewLinks").doc(token);
}

/** Returns the address of the opt-out page for a request's `link`, or null for a QR request. */
function getOptOutUrl({ services }, { businessId, optOutToken }) {
  return optOutToken && getPageUrl(services, `/u/${businessId}/${optOutToken}`);
}

function getLinkState(request, now) {
  if (request.status === "completed") return "used";
  if (request.status === "canceled") return "canceled";
  return request.status === "expired" || request.expiresAt <= now ? "expired" : "open";
}

/** Stores the link of `request`. `contact` is the recipient, or null for a QR request. */
export function createReviewLink(scope, request, contact) {
  const token = createToken();
  const link = {
    businessId: scope.business.id,
    customerId: request.customerId,
    requestId: request.id,
    optOutToken: contact && createOptOutToken(scope, contact),
  };
  scope.transaction.create(getLinkReference(scope, token), link);
  return {
    url: getPageUrl(scope.services, `/r/${token}`),
    optOutUrl: getOptOutUrl(scope, link),
  };
}

/**
 * Returns `{ business, request, state, optOutUrl }`, or null for an unknown `token`. `state` is
 * "open", "used", "expired" or "canceled". `optOutUrl` works in every state, and is null for a QR
 * request. `scope` is at least `{ services }`.
 */
export async function resolveReviewLink(scope, token) {
  if (!TOKEN_PATTERN.test(token)) return null;
  const link = await getDocument(scope, getLinkReference(scope, token));
  if (!link) return null;
  const businessReference = getBusinessReference(scope, link.businessId);
  const [business, request] = await getDocuments(scope, [
    businessReference,
    businessReference.collection("reviewRequests").doc(link.requestId),
  ]);
  if (!business || !request) return null;
  const state = getLinkState(request, scope.services.clock.getNow());
  return { business, request, state, optOutUrl: getOptOutUrl(scope, link) };
}

// The functions below take a request whose link is open, and a scope with `business`.

/** Using the link of a failed request proves that its message arrived, so its cooldown resumes. */
async function recordLinkUse(scope, request, status, otherChanges) {
  return setRequestStatus(scope, request, status, {
    ...(request.status === "failed" && (await restoreMessage(scope, request))),
    openedAt: request.openedAt ?? scope.now,
    ...otherChanges,
  });
}

export async function markRequestOpened(scope, request) {
  return request.openedAt ? request : recordLinkUse(scope, request, "opened");
}

export function completeRequest(scope, request, customer) {
  const changes = { customerId: customer.id, customerName: customer.name };
  return recordLinkUse(scope, request, "completed", changes);
}
