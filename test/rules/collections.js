// Every collection that the server writes. collectionCoverage.test.js keeps the lists complete.

export const MEMBER_READABLE_COLLECTIONS = [
  "activity",
  "content",
  "customers",
  "dealSaves",
  "groupMemberships",
  "leads",
  "memberships",
  "monthlyTotals",
  "redemptions",
  "referralAnswers",
  "referrers",
  "reviewRequests",
  "reviews",
  "thankYouNotes",
  "totals",
];

export const SERVER_ONLY_BUSINESS_COLLECTIONS = [
  "consumerLinks",
  "contactStates",
  "followers",
  "images",
];

export const SERVER_ONLY_ROOT_COLLECTIONS = [
  "dealLinks",
  "groups",
  "idempotencyRecords",
  "oneTimeCodes",
  "problemReports",
  "rateLimits",
  "referralLinks",
  "reviewLinks",
  "userContacts",
];
