import { getCollectionPath } from "../../../store/queries";

// A pending card also reads its deal, and a tablet shows both lists at once.
const PAGE_SIZE = 15;

/** Pending redemptions are ordered by when they were requested, the others by when decided. */
export function getRedemptionsQuery(businessId, status) {
  return {
    path: getCollectionPath(businessId, "redemptions"),
    where: [["status", "==", status]],
    orderBy: [[status === "pending" ? "createdAt" : "decidedAt", "desc"]],
    pageSize: PAGE_SIZE,
  };
}
