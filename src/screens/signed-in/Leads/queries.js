import { getCollectionPath } from "../../../store/queries";

export function getPendingLeadsQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "leads"),
    where: [["status", "==", "pending"]],
    orderBy: [["createdAt", "desc"]],
    pageSize: 10,
  };
}
