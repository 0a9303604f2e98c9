import { preloadRecord } from "./records.js";

const COLLECTION_NAMES_BY_INPUT_FIELD = {
  contentId: "content",
  customerId: "customers",
  leadId: "leads",
  membershipId: "memberships",
  redemptionId: "redemptions",
  referrerCustomerId: "customers",
  requestId: "reviewRequests",
  reviewId: "reviews",
};

/** Adds the records that `scope.input` names, which its handler reads first, to the next round trip. */
export function preloadInputRecords(scope) {
  const { input } = scope;
  const businessScope = { ...scope, business: { id: input.businessId } };
  for (const [fieldName, collectionName] of Object.entries(COLLECTION_NAMES_BY_INPUT_FIELD)) {
    if (input[fieldName]) preloadRecord(businessScope, collectionName, input[fieldName]);
  }
}
