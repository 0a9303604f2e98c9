import { getCollectionPath } from "../../../store/queries";

export function getActivityQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "activity"),
    orderBy: [["createdAt", "desc"]],
    pageSize: 15,
  };
}

/** The newest record of `collectionName` that meets `condition`, which a Needs you card names. */
export function getNewestRecordQuery(businessId, collectionName, condition) {
  return {
    path: getCollectionPath(businessId, collectionName),
    where: [condition],
    orderBy: [["createdAt", "desc"]],
    pageSize: 1,
  };
}
