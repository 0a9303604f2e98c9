import { countBy, flattenObject, groupBy, mapValues, pick, pickBy, toMerged } from "es-toolkit";
import { DateTime } from "luxon";

// Recounts a business's totals from its records. It shares no code with the server's counters, and
// derives months, days and the 90-day window from times, not from the stored keys and flags.

const COLLECTION_NAMES = [
  "content",
  "customers",
  "dailyMessageCounts",
  "dealSaves",
  "followers",
  "leads",
  "monthlyTotals",
  "redemptions",
  "referralAnswers",
  "referrers",
  "reviewRequests",
  "reviews",
  "totals",
];

function countRecords(records, predicate = () => true) {
  return records.filter(predicate).length;
}

function mapGroups(records, getKey, summarize) {
  return mapValues(groupBy(records, getKey), summarize);
}

function mapById(records, getFields) {
  return Object.fromEntries(records.map(({ id, ...fields }) => [id, getFields(fields, id)]));
}

function hasReachedCustomer({ channel, openedAt }) {
  return channel !== "qr" || openedAt !== null;
}

function countRequestStages(requests) {
  const sentRequests = requests.filter(
    (request) =>
      hasReachedCustomer(request) &&
      ["pending", "opened", "completed", "expired"].includes(request.status),
  );
  return mapGroups(
    sentRequests,
    ({ channel }) => channel,
    (channelRequests) => ({
      sent: channelRequests.length,
      opened: countRecords(channelRequests, ({ openedAt }) => openedAt),
      answered: countRecords(channelRequests, ({ status }) => status === "completed"),
    }),
  );
}

function recountSummary(records, { isRecent }) {
  const { customers, reviews, reviewRequests, referralAnswers, content } = records;
  const isPending = ({ status }) => status === "pending";
  return {
    customerCount: countRecords(customers, ({ erased }) => !erased),
    starCounts: countBy(reviews, ({ stars }) => stars),
    textCounts: countBy(reviews, ({ textStatus }) => textStatus),
    reportedReviewCount: countRecords(reviews, ({ reported }) => reported),
    pendingRequestCount: countRecords(
      reviewRequests,
      (request) =>
        hasReachedCustomer(request) && ["pending", "opened", "failed"].includes(request.status),
    ),
    requestCounts: countRequestStages(reviewRequests),
    referralCount: referralAnswers.length,
    recentReferralCount: countRecords(referralAnswers, isRecent),
    contentCounts: countBy(content, ({ status }) => status),
    heldContentCount: countRecords(
      content,
      ({ isHeld, status }) => isHeld && status === "scheduled",
    ),
    pendingRedemptionCount: countRecords(records.redemptions, isPending),
    pendingLeadCount: countRecords(records.leads, isPending),
    followerCount: records.followers.length,
  };
}

function recountMonths({ reviews, reviewRequests, referralAnswers }, { formatTime }) {
  const createMonthGetter = (fieldName) => (record) => formatTime(record[fieldName], "yyyy-LL");
  return [
    mapGroups(reviews, createMonthGetter("createdAt"), (group) => ({
      starCounts: countBy(group, ({ stars }) => stars),
    })),
    mapGroups(reviewRequests, createMonthGetter("sentAt"), (group) => ({
      requestCounts: countRequestStages(group),
    })),
    mapGroups(referralAnswers, createMonthGetter("answeredAt"), (group) => ({
      referralCount: group.length,
    })),
  ].reduce(toMerged);
}

function recountReferrers({ referralAnswers }, { isRecent }) {
  const getReferrer = (answer) =>
    answer.referrerCustomerId ?? `text:${answer.referrerText.trim().toLowerCase()}`;
  return mapGroups(referralAnswers, getReferrer, (answers) => ({
    allTimeCount: answers.length,
    recentCount: countRecords(answers, isRecent),
    lastAnsweredAt: Math.max(...answers.map(({ answeredAt }) => answeredAt)),
  }));
}

function recountRecords(records, context) {
  const { reviews, dealSaves, redemptions, reviewRequests } = records;
  return {
    summary: recountSummary(records, context),
    months: recountMonths(records, context),
    referrers: recountReferrers(records, context),
    customers: mapById(records.customers, (_, id) => ({
      reviewCount: countRecords(reviews, ({ customerId }) => customerId === id),
      savedDealCount: countRecords(dealSaves, ({ customerId }) => customerId === id),
    })),
    redeemedCounts: mapById(records.content, (_, id) =>
      countRecords(
        redemptions,
        ({ contentId, status }) => contentId === id && status === "confirmed",
      ),
    ),
    dailyMessageCounts: countBy(
      reviewRequests.filter(({ reservation }) => reservation),
      ({ sentAt }) => context.formatTime(sentAt, "yyyy-LL-dd"),
    ),
  };
}

function readStoredTotals(records) {
  const getReferrer = (tally) =>
    tally.referrerCustomerId ?? `text:${tally.referrerName.toLowerCase()}`;
  return {
    summary: mapById(records.totals, (fields) => fields).summary,
    months: mapById(records.monthlyTotals, (fields) => fields),
    referrers: mapGroups(records.referrers, getReferrer, ([tally]) => ({
      ...pick(tally, ["allTimeCount", "recentCount"]),
      lastAnsweredAt: tally.lastAnsweredAt.getTime(),
    })),
    customers: mapById(records.customers, (fields) =>
      pick(fields, ["reviewCount", "savedDealCount"]),
    ),
    redeemedCounts: mapById(records.content, ({ redeemedCount }) => redeemedCount),
    dailyMessageCounts: mapById(records.dailyMessageCounts, ({ messageCount }) => messageCount),
  };
}

/** A total that was never counted is absent, so zeros are left out on both sides. */
function listNonzeroTotals(totals) {
  return pickBy(flattenObject(totals), (value) => typeof value === "number" && value !== 0);
}

/**
 * Returns `{ storedTotals, recountedTotals }` of a business fixture, each keyed by dotted path.
 * The scheduled jobs must have run since the clock last changed.
 */
export async function recountTotals({ services, getBusiness, listRecords }) {
  const { timeZone } = await getBusiness();
  const records = {};
  for (const name of COLLECTION_NAMES) records[name] = await listRecords(name);
  const context = {
    isRecent: ({ answeredAt }) => services.clock.getNow() - answeredAt < 90 * 24 * 3600 * 1000,
    formatTime: (date, format) => DateTime.fromJSDate(date, { zone: timeZone }).toFormat(format),
  };
  return {
    storedTotals: listNonzeroTotals(readStoredTotals(records)),
    recountedTotals: listNonzeroTotals(recountRecords(records, context)),
  };
}
