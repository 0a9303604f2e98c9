import { getMonthKey } from "../contracts/formatting.js";
import {
  isUnscannedQrRequest,
  OPEN_REQUEST_STATUSES,
  REQUEST_LIFETIME_DAYS,
} from "../contracts/reviewRequests.js";
import { completeSetupStep } from "../core/businessScope.js";
import { createRecord, updateRecord } from "../core/records.js";
import { addDuration } from "../core/time.js";

/** The value is stored as `isListed`, so that "Requests pending" is one equality query. */
function isRequestListed(request) {
  return OPEN_REQUEST_STATUSES.includes(request.status) && !isUnscannedQrRequest(request);
}

/** `customer` is null for a QR request without one. `overrides` replace default fields. */
export function createRequestRecord(scope, { customer, channel, ...overrides }) {
  const { now, business, user, membership } = scope;
  const fields = {
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    sentByMembershipId: membership.id,
    sentByName: user.displayName,
    channel,
    status: "pending",
    isFromOwnPhone: false,
    sentAt: now,
    sendDeadlineAt: null,
    openedAt: null,
    expiresAt: addDuration(now, { days: REQUEST_LIFETIME_DAYS }),
    monthKey: getMonthKey(now, business.timeZone),
    reservation: null,
    ...overrides,
  };
  completeSetupStep(scope, "firstRequest");
  return createRecord(scope, "reviewRequests", { ...fields, isListed: isRequestListed(fields) });
}

/** Every status change also settles the send, so it clears `sendDeadlineAt`. */
export function setRequestStatus(scope, request, status, otherChanges = {}) {
  const changes = { status, sendDeadlineAt: null, ...otherChanges };
  const isListed = isRequestListed({ ...request, ...changes });
  return updateRecord(scope, "reviewRequests", request, { ...changes, isListed });
}
