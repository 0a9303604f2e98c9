import { getCollectionPath, getRecordPath } from "../../../store/queries";

const SUGGESTION_COUNT = 8;
/** A section of the customer page shows three rows. The fourth tells it that there are more. */
export const HISTORY_PAGE_SIZE = 4;

export function getCustomerPath(businessId, customerId) {
  return getRecordPath(businessId, "customers", customerId);
}

export function getCustomersByNameQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "customers"),
    where: [["erased", "==", false]],
    orderBy: [["nameKey", "asc"]],
  };
}

export function getRecentCustomersQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "customers"),
    where: [["erased", "==", false]],
    orderBy: [["lastActivityAt", "desc"]],
  };
}

/** `searchKeys` come from contracts/customerSearch.js. Returns null if there are none. */
export function getCustomerSearchQuery(businessId, searchKeys) {
  if (searchKeys.length === 0) return null;
  return {
    path: getCollectionPath(businessId, "customers"),
    where: [["searchPrefixes", "array-contains-any", searchKeys]],
    orderBy: [["nameKey", "asc"]],
    isTransient: true,
  };
}

export function getCustomerSuggestionsQuery(businessId, searchKeys) {
  const searchQuery = getCustomerSearchQuery(businessId, searchKeys);
  return searchQuery && { ...searchQuery, pageSize: SUGGESTION_COUNT };
}

/** `fieldName` is "phone" or "email". */
export function getCustomersWithContactQuery(businessId, fieldName, contact) {
  return { path: getCollectionPath(businessId, "customers"), where: [[fieldName, "==", contact]] };
}

/** Returns the customer's records in `collectionName`, newest `timeFieldName` first. */
export function getCustomerHistoryQuery(businessId, customerId, { collectionName, timeFieldName }) {
  return {
    path: getCollectionPath(businessId, collectionName),
    where: [["customerId", "==", customerId]],
    orderBy: [[timeFieldName, "desc"]],
    pageSize: HISTORY_PAGE_SIZE,
  };
}
