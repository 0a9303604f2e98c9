import { getCollectionPath, getRecordPath } from "../../../store/queries";

const PAGE_SIZE = 15;

function getReviewsQuery(businessId, condition, orderFieldName = "createdAt") {
  return {
    path: getCollectionPath(businessId, "reviews"),
    where: [condition],
    orderBy: [[orderFieldName, "desc"]],
    pageSize: PAGE_SIZE,
  };
}

export function getAwaitingReviewsQuery(businessId) {
  return getReviewsQuery(businessId, ["textStatus", "==", "awaiting"]);
}

/** Without `textStatus`, returns every review that needs no decision: its stars are public. */
export function getPublishedReviewsQuery(businessId, textStatus) {
  return getReviewsQuery(
    businessId,
    textStatus
      ? ["textStatus", "==", textStatus]
      : ["textStatus", "in", ["approved", "hidden", "none"]],
  );
}

export function getReportedReviewsQuery(businessId) {
  return getReviewsQuery(businessId, ["reported", "==", true], "reportedAt");
}

export function getReviewPath(businessId, reviewId) {
  return getRecordPath(businessId, "reviews", reviewId);
}
