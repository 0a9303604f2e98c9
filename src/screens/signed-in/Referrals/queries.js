import { getCollectionPath, getRecordPath } from "../../../store/queries";

export const TOP_REFERRER_COUNT = 5;

/** `countField` is a field of a tally, and `totalField` one of the summary. */
export const PERIODS = {
  recent: { label: "Last 90 days", countField: "recentCount", totalField: "recentReferralCount" },
  allTime: { label: "All time", countField: "allTimeCount", totalField: "referralCount" },
};

export function getRankingQuery(businessId, periodName) {
  const { countField } = PERIODS[periodName];
  return {
    path: getCollectionPath(businessId, "referrers"),
    where: [[countField, ">", 0]],
    orderBy: [
      [countField, "desc"],
      ["lastAnsweredAt", "desc"],
    ],
  };
}

/** The extra row tells the chart that the ranking goes on. */
export function getTopReferrersQuery(businessId, periodName) {
  return { ...getRankingQuery(businessId, periodName), pageSize: TOP_REFERRER_COUNT + 1 };
}

export function getAnswersQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "referralAnswers"),
    orderBy: [["answeredAt", "desc"]],
    pageSize: 15,
  };
}

/** `referrerKey` is the id of a tally: a customer's id, or the key of a typed text. */
export function getReferrerAnswersQuery(businessId, referrerKey) {
  return { ...getAnswersQuery(businessId), where: [["referrerKey", "==", referrerKey]] };
}

/** Finds out whether `answer` is the only one with its text that is matched to its referrer. */
export function getSameMatchQuery(businessId, { textKey, referrerCustomerId }) {
  if (!textKey || !referrerCustomerId) return null;
  return {
    path: getCollectionPath(businessId, "referralAnswers"),
    where: [
      ["textKey", "==", textKey],
      ["referrerCustomerId", "==", referrerCustomerId],
    ],
    pageSize: 2,
    isTransient: true,
  };
}

export function getAnswerPath(businessId, customerId) {
  return getRecordPath(businessId, "referralAnswers", customerId);
}

export function getTallyPath(businessId, referrerKey) {
  return getRecordPath(businessId, "referrers", referrerKey);
}
