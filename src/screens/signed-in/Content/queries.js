import { getCollectionPath, getRecordPath } from "../../../store/queries";

const ORDER_BY_STATUS = {
  draft: ["updatedAt", "desc"],
  scheduled: ["publishAt", "asc"],
  live: ["publishAt", "desc"],
  ended: ["endsAt", "desc"],
};

export function getContentQuery(businessId, status) {
  return {
    path: getCollectionPath(businessId, "content"),
    where: [["status", "==", status]],
    orderBy: [ORDER_BY_STATUS[status]],
    pageSize: 10,
  };
}

export function getContentPath(businessId, contentId) {
  return getRecordPath(businessId, "content", contentId);
}
