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
  "billingEvents",
  "consumerLinks",
  "contactStates",
  "dailyMessageCounts",
  "fanOutJobs",
  "followers",
  "images",
  "recordIndex",
  "reviewNotificationJobs",
];

export const SERVER_ONLY_USER_COLLECTIONS = ["followedGroups"];

export const SERVER_ONLY_ROOT_COLLECTIONS = [
  "dealLinks",
  "groups",
  "idempotencyRecords",
  "oneTimeCodes",
  "pendingPurges",
  "problemReports",
  "rateLimits",
  "referralLinks",
  "reviewLinks",
  "userContacts",
];
