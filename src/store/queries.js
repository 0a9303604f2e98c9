export function getUserPath(userId) {
  return `users/${userId}`;
}

export function getBusinessPath(businessId) {
  return `businesses/${businessId}`;
}

export function getCollectionPath(businessId, collectionName) {
  return `${getBusinessPath(businessId)}/${collectionName}`;
}

export function getRecordPath(businessId, collectionName, id) {
  return `${getCollectionPath(businessId, collectionName)}/${id}`;
}

export function getSummaryPath(businessId) {
  return getRecordPath(businessId, "totals", "summary");
}
