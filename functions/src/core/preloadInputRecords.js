import { operationPreloaders } from "../operationHandlers.js";
import { preloadRecord } from "./records.js";

const COLLECTION_NAMES_BY_INPUT_FIELD = {
  contentId: "content",
  customerId: "customers",
  groupId: "groupMemberships",
  leadId: "leads",
  membershipId: "memberships",
  redemptionId: "redemptions",
  referrerCustomerId: "customers",
  requestId: "reviewRequests",
  reviewId: "reviews",
};

/** Adds the records that a call names, which its handler reads first, to the next round trip. */
export function preloadInputRecords(scope, { operationName, userId }) {
  const { input } = scope;
  const preloadScope = { ...scope, business: { id: input.businessId }, user: { id: userId } };
  for (const [fieldName, collectionName] of Object.entries(COLLECTION_NAMES_BY_INPUT_FIELD)) {
    if (input[fieldName]) preloadRecord(preloadScope, collectionName, input[fieldName]);
  }
  operationPreloaders[operationName]?.(preloadScope);
}
