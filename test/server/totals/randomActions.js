import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { findOrCreateReferralLink } from "sentby-functions/leads/referralLinks.js";
import { settleDueRequests } from "sentby-functions/requests/jobs.js";
import {
  keepReportedReview,
  removeReportedReview,
} from "sentby-functions/reviews/reportDecisions.js";
import { getLatestCode } from "../../support/oneTimeCodes.js";
import { requestPage } from "../../support/requestPage.js";
import { createCustomerId } from "../../support/samples/sampleRecords.js";
import { interruptTransactions } from "../../support/server/interruptTransactions.js";

// Few names and contacts, so that records collide, match and duplicate one another.
export const PEOPLE = [
  "Maria Okafor",
  "Ben Carter",
  "Priya Nair",
  "Dana Reyes",
  "Sam Whitlock",
  "Grace Kim",
].map((name, index) => ({
  name,
  phone: `+1503555010${index}`,
  email: `person${index}@example.com`,
}));
const REFERRER_TEXTS = [...PEOPLE.map(({ name }) => name), PEOPLE[0].email, "Google", " google "];
const DAY_MS = 24 * 3600 * 1000;

/**
 * Returns the actions of the random mix by name. `chooseValue(values)` returns a random element,
 * `chooseId(collectionName)` the id of a random record, and `chooseConsumer()` a user's client.
 */
export function createActions(backend, fixture, { chooseValue, chooseId, chooseConsumer }) {
  const { services, clock, mailer } = backend;
  const { owner, businessId } = fixture;
  const reviewTokens = ["missing"];
  const chooseBoolean = () => chooseValue([true, false]);
  const chooseCustomerId = () => chooseId("customers");
  const chooseReview = () => ({ businessId, reviewId: chooseId("reviews") });
  const chooseContent = () => ({ contentId: chooseId("content") });
  const chooseTime = (dayCounts) => clock.getNow().getTime() + chooseValue(dayCounts) * DAY_MS;
  const chooseReviewFields = () => ({
    stars: chooseValue([1, 2, 3, 4, 5]),
    text: chooseValue(["", "Tidy work."]),
  });
  const chooseMatch = () => ({
    customerId: chooseId("referralAnswers"),
    referrerCustomerId: chooseCustomerId(),
    includeSameText: chooseBoolean(),
  });

  async function postPage(pattern, params, fields) {
    const { status } = await requestPage(fixture, `POST ${pattern}`, { params, fields });
    if (status >= 500) throw new Error(`POST ${pattern} responded with status=${status}`);
    return status < 400;
  }

  async function sendRequest(options) {
    const { requestId, url } = await owner.sendReviewRequest({
      customerId: chooseCustomerId(),
      ...options,
    });
    reviewTokens.push(url.split("/").pop());
    return requestId;
  }

  /** Sometimes crashes `runOperation` after its first transaction, for the scheduled job to finish. */
  function runInterruptibly(runOperation) {
    return interruptTransactions(
      services,
      chooseValue([1, Infinity, Infinity]),
      runOperation,
    ).catch((error) => {
      if (!error.message.startsWith("Interrupted")) throw error;
    });
  }

  return {
    createCustomer: () => owner.createCustomer(chooseValue(PEOPLE)),
    importCustomers: () =>
      owner.importCustomers({
        fileBase64: btoa(`Name,Email\n${chooseValue(PEOPLE).name},${chooseValue(PEOPLE).email}`),
      }),
    updateCustomer: () =>
      runInterruptibly(() =>
        owner.updateCustomer({ customerId: chooseCustomerId(), ...chooseValue(PEOPLE) }),
      ),
    mergeCustomers: () =>
      runInterruptibly(() =>
        owner.mergeCustomers({
          sourceCustomerId: chooseCustomerId(),
          targetCustomerId: chooseCustomerId(),
        }),
      ),
    eraseCustomer: () =>
      runInterruptibly(() => owner.eraseCustomer({ customerId: chooseCustomerId() })),

    addReferralAnswer: () =>
      owner.addReferralAnswer({
        customerId: chooseCustomerId(),
        referrerCustomerId: chooseCustomerId(),
      }),
    matchReferralAnswer: () => owner.matchReferralAnswer(chooseMatch()),
    async unmatchReferralAnswer() {
      const match = chooseMatch();
      const answer = await fixture.getRecord("referralAnswers", match.customerId);
      await owner.unmatchReferralAnswer({
        ...match,
        referrerCustomerId: answer?.referrerCustomerId,
      });
    },
    async submitLead() {
      const token = await runBusinessTransaction(services, businessId, (scope) =>
        findOrCreateReferralLink(scope, chooseCustomerId()),
      );
      const { name, email } = chooseValue(PEOPLE);
      await postPage("/f/:token", { token }, { name, contact: email });
    },
    decideLead: () =>
      owner[chooseValue(["acceptLead", "dismissLead"])]({ leadId: chooseId("leads") }),

    sendRequest: () =>
      sendRequest({ channel: chooseValue(["qr", "sms", "email"]), fromOwnPhone: chooseBoolean() }),
    sendAnonymousRequest: () => sendRequest({ channel: "qr", customerId: null }),
    async sendBulkRequests() {
      mailer.sendError = chooseValue([null, new Error("Connection refused")]);
      const customerIds = [chooseCustomerId(), chooseCustomerId()];
      await owner
        .sendBulkReviewRequests({ customerIds, channel: "email" })
        .finally(() => mailer.reset());
    },
    async sendFromOwnPhone() {
      const customerId = await createCustomerId(fixture, chooseValue(PEOPLE).name);
      const requestId = await sendRequest({ customerId, channel: "sms", fromOwnPhone: true });
      clock.advance({ hours: chooseValue([0, 2]) });
      await settleDueRequests(services);
      await owner.reportOwnPhoneSend({ requestId, wasSent: chooseBoolean() });
    },
    cancelReviewRequest: () => owner.cancelReviewRequest({ requestId: chooseId("reviewRequests") }),
    openReviewLink: () =>
      postPage("/r/:token/opened", { token: chooseValue(reviewTokens.slice(-3)) }),
    postReview() {
      const fields = {
        ...chooseReviewFields(),
        referrerText: chooseValue(REFERRER_TEXTS),
        customerName: chooseValue(PEOPLE).name,
      };
      return postPage("/r/:token", { token: chooseValue(reviewTokens.slice(-3)) }, fields);
    },

    approveReviewText: () => owner.approveReviewText(chooseReview()),
    hideReviewText: () => owner.hideReviewText({ ...chooseReview(), reason: "abusive" }),
    async reportReview() {
      const review = chooseReview();
      await owner.reportReview({ ...review, reason: "spam" });
      await chooseValue([null, keepReportedReview, removeReportedReview])?.(services, review);
    },

    createDeal: () =>
      owner.createContent({
        type: "deal",
        title: "Deal",
        endsAt: chooseTime([30, 300]),
        redemptionLimit: 2,
      }),
    scheduleContent: () =>
      owner[chooseValue(["createContent", "createContentDraft"])]({
        type: "deal",
        title: "Later",
        publishAt: chooseTime([1, 20]),
      }),
    editContent: () =>
      owner[chooseValue(["publishContent", "updateContent", "updateContentDraft"])]({
        ...chooseContent(),
        endsAt: chooseTime([2, 300]),
      }),
    deleteContent: () => owner.deleteContent(chooseContent()),
    async claimDeal() {
      const { name, email } = chooseValue(PEOPLE);
      const [params, fields] = [chooseContent(), { name, contact: email }];
      const pattern = "/b/:businessId/deals/:contentId";
      if (!(await postPage(pattern, params, fields))) return;
      await postPage(`${pattern}/verify`, params, { ...fields, code: getLatestCode(mailer) });
    },
    async redeemDeal() {
      const { redemptionId } = await (await chooseConsumer()).requestRedemption(chooseContent());
      await owner.confirmRedemption({ redemptionId });
    },
    decideRedemption: () =>
      owner[chooseValue(["confirmRedemption", "declineRedemption"])]({
        redemptionId: chooseId("redemptions"),
      }),

    leaveReview: async () => (await chooseConsumer()).leaveReview(chooseReviewFields()),
    answerReferralQuestion: async () =>
      (await chooseConsumer()).answerReferralQuestion({
        referrerText: chooseValue(REFERRER_TEXTS),
      }),
    obtainDeal: async () =>
      (await chooseConsumer())[chooseValue(["saveDeal", "requestRedemption"])](chooseContent()),
    changeFollow: async () =>
      (await chooseConsumer())[
        chooseValue(["followBusiness", "followBusiness", "unfollowBusiness"])
      ](),
    deleteAccount: async () => (await chooseConsumer()).deleteAccount(),

    advanceClock: async () => clock.advance(chooseValue([{ hours: 2 }, { days: 8 }, { days: 35 }])),
    runScheduledJobs: () => backend.runScheduledJobs(),
    async runScheduledJobsWhileLapsed() {
      await backend.setSubscriptionStatus(businessId, "past_due");
      await backend.runScheduledJobs();
      await backend.setSubscriptionStatus(businessId, "active");
    },
  };
}
