import { getCollectionPath } from "../../../store/queries";

/** Unanswered and failed requests, newest first. A QR request is listed once it is scanned. */
export function getPendingRequestsQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "reviewRequests"),
    where: [["isListed", "==", true]],
    orderBy: [["sentAt", "desc"]],
  };
}
