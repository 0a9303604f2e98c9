import { isUnscannedQrRequest } from "../contracts/reviewRequests.js";

const SUMMARY = "totals/summary";

function listCustomerCounters(customer) {
  return [!customer.erased && [SUMMARY, "customerCount"]];
}

function listReviewCounters(review) {
  return [
    [SUMMARY, `starCounts.${review.stars}`],
    [SUMMARY, `textCounts.${review.textStatus}`],
    review.reported && [SUMMARY, "reportedReviewCount"],
    [`monthlyTotals/${review.monthKey}`, `starCounts.${review.stars}`],
    [`customers/${review.customerId}`, "reviewCount"],
  ];
}

function listReviewRequestCounters(request) {
  const { channel, status, openedAt, monthKey, isListed } = request;
  const wasSent = status !== "failed" && status !== "canceled" && !isUnscannedQrRequest(request);
  const stageNames = [
    wasSent && "sent",
    wasSent && openedAt && "opened",
    status === "completed" && "answered",
  ].filter(Boolean);
  return [
    isListed && [SUMMARY, "pendingRequestCount"],
    ...stageNames.flatMap((stageName) => [
      [SUMMARY, `requestCounts.${channel}.${stageName}`],
      [`monthlyTotals/${monthKey}`, `requestCounts.${channel}.${stageName}`],
    ]),
  ];
}

function listReferralAnswerCounters(answer) {
  return [
    [SUMMARY, "referralCount"],
    answer.isRecent && [SUMMARY, "recentReferralCount"],
    [`monthlyTotals/${answer.monthKey}`, "referralCount"],
  ];
}

function listContentCounters(content) {
  return [
    [SUMMARY, `contentCounts.${content.status}`],
    content.isHeld && [SUMMARY, "heldContentCount"],
  ];
}

const counterListersByCollection = {
  customers: listCustomerCounters,
  reviews: listReviewCounters,
  reviewRequests: listReviewRequestCounters,
  referralAnswers: listReferralAnswerCounters,
  content: listContentCounters,
  dealSaves: (dealSave) => [[`customers/${dealSave.customerId}`, "savedDealCount"]],
  redemptions: ({ status }) => [status === "pending" && [SUMMARY, "pendingRedemptionCount"]],
  followers: () => [[SUMMARY, "followerCount"]],
  leads: ({ status }) => [status === "pending" && [SUMMARY, "pendingLeadCount"]],
};

/**
 * Returns the `[documentPath, fieldPath]` of every stored total that counts `record` once.
 * `documentPath` is relative to the business.
 */
export function listCounters(collectionName, record) {
  return counterListersByCollection[collectionName]?.(record).filter(Boolean) ?? [];
}
