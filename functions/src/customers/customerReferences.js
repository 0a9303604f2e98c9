import { OPEN_REQUEST_STATUSES } from "../contracts/reviewRequests.js";
import { deleteRecord, getCollection, updateRecord } from "../core/records.js";
import { hasSavedDeal } from "../redemptions/dealSaves.js";
import { creditAnswers } from "../referrals/replaceAnswers.js";
import { setRequestStatus } from "../requests/requestRecords.js";

// Every place that stores a customer's id, name or words. A new collection that does so must be
// added to CUSTOMER_REFERENCES, or rename, merge and erasure will miss it.

/** Top-level collections whose documents have a `businessId` and a `customerId`. */
export const LINK_COLLECTION_NAMES = ["dealLinks", "referralLinks", "reviewLinks"];

const ERASED_REVIEW_FIELDS = {
  text: null,
  textStatus: "none",
  hideReason: null,
  reportDetails: null,
  reply: null,
};

function getCopiedFields(customer) {
  return { customerId: customer.id, customerName: customer.name };
}

function updateCopy(scope, { collectionName, record, customer }, otherChanges) {
  updateRecord(scope, collectionName, record, { ...getCopiedFields(customer), ...otherChanges });
}

function deleteErasedCopy(scope, copy) {
  if (copy.customer.erased) deleteRecord(scope, copy.collectionName, copy.record);
  else updateCopy(scope, copy);
}

/** A merge keeps one save of a deal that both records had saved. */
async function rewriteDealSave(scope, copy) {
  const { record: dealSave, customer } = copy;
  const isDuplicate =
    dealSave.customerId !== customer.id &&
    (await hasSavedDeal(scope, { contentId: dealSave.contentId, customerId: customer.id }));
  if (isDuplicate) deleteRecord(scope, "dealSaves", dealSave);
  else deleteErasedCopy(scope, copy);
}

function rewriteReview(scope, copy) {
  updateCopy(scope, copy, copy.customer.erased && ERASED_REVIEW_FIELDS);
}

function rewriteRequest(scope, { record: request, customer }) {
  const isRevoked = customer.erased && OPEN_REQUEST_STATUSES.includes(request.status);
  if (isRevoked) setRequestStatus(scope, request, "canceled", getCopiedFields(customer));
  else updateRecord(scope, "reviewRequests", request, getCopiedFields(customer));
}

function rewriteRedemption(scope, copy) {
  const isRevoked = copy.customer.erased && copy.record.status === "pending";
  const decline = { status: "declined", declineReason: "member", decidedAt: scope.now };
  updateCopy(scope, copy, isRevoked && decline);
}

function rewriteLeadReferrer(scope, { record: lead, customer }) {
  // The same transaction deletes the erased customer's own lead, so it must not also update it.
  if (customer.erased && lead.customerId === lead.referrerCustomerId) return;
  const changes = { referrerCustomerId: customer.id, referrerName: customer.name };
  updateRecord(scope, "leads", lead, changes);
}

function createRecordReference(collectionName, rewriteCopy, fieldName = "customerId") {
  return {
    buildQuery: (scope, customerId) =>
      getCollection(scope, collectionName).where(fieldName, "==", customerId),
    rewriteRecords: (scope, records, customer) =>
      Promise.all(
        records.map((record) => rewriteCopy(scope, { collectionName, record, customer })),
      ),
  };
}

/** A link holds only the customer's id, and stops working when the customer is erased. */
function createLinkReference(getLinkCollection) {
  return {
    buildQuery: (scope, customerId) =>
      getLinkCollection(scope).where("customerId", "==", customerId),
    rewriteRecords(scope, links, customer) {
      for (const link of links) {
        const reference = getLinkCollection(scope).doc(link.id);
        if (customer.erased) scope.transaction.delete(reference);
        else scope.transaction.update(reference, { customerId: customer.id });
      }
    },
  };
}

/** Customer ids are generated, so one also identifies the business. */
function createTopLevelLinkReference(collectionName) {
  return createLinkReference(({ services }) => services.firestore.collection(collectionName));
}

/**
 * `buildQuery(scope, customerId)` finds the records, and `rewriteRecords(scope, records, customer)`
 * makes them refer to `customer` as now stored. Rewriting a record twice changes nothing more.
 */
export const CUSTOMER_REFERENCES = [
  createRecordReference("activity", updateCopy),
  createRecordReference("dealSaves", rewriteDealSave),
  createRecordReference("leads", deleteErasedCopy),
  createRecordReference("leads", rewriteLeadReferrer, "referrerCustomerId"),
  createRecordReference("redemptions", rewriteRedemption),
  createRecordReference("referralAnswers", updateCopy),
  createRecordReference("reviewRequests", rewriteRequest),
  createRecordReference("reviews", rewriteReview),
  createRecordReference("thankYouNotes", deleteErasedCopy),
  {
    buildQuery: (scope, customerId) =>
      getCollection(scope, "referralAnswers").where("referrerCustomerId", "==", customerId),
    rewriteRecords: creditAnswers,
  },
  createLinkReference((scope) => getCollection(scope, "consumerLinks")),
  ...LINK_COLLECTION_NAMES.map(createTopLevelLinkReference),
];
