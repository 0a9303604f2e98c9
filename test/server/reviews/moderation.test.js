import {
  keepReportedReview,
  listReportedReviews,
  removeReportedReview,
} from "sentby-functions/reviews/reportDecisions.js";
import { fetchHtml } from "../../support/reviewLinks.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const REVIEW_TEXT = "Fixed the leak in ten minutes.";

async function createReviewFixture(reviewFields = { stars: 4, text: REVIEW_TEXT }) {
  const fixture = await backend.createEmptyBusinessFixture();
  const review = await fixture.addReview(reviewFields);
  return {
    ...fixture,
    review,
    reviewId: review.id,
    getReview: () => fixture.getRecord("reviews", review.id),
    getPublicHtml: () => fetchHtml(backend.getPageUrl(`/b/${fixture.businessId}`)),
  };
}

async function createReportedReviewFixture() {
  const fixture = await createReviewFixture({ stars: 1, text: REVIEW_TEXT });
  const { owner, businessId, reviewId } = fixture;
  await owner.approveReviewText({ reviewId });
  await owner.reportReview({ reviewId, reason: "spam", details: "An advertisement." });
  return { ...fixture, ids: { businessId, reviewId } };
}

describe("review text", () => {
  test("counts a text once when it is approved twice", async () => {
    const { owner, reviewId, getSummary } = await createReviewFixture();
    await owner.approveReviewText({ reviewId });

    await owner.approveReviewText({ reviewId });

    expect((await getSummary()).textCounts).toEqual({ awaiting: 0, approved: 1 });
  });

  test("can be approved while the subscription is past due", async () => {
    const { owner, businessId, reviewId, getReview } = await createReviewFixture();
    await backend.setSubscriptionStatus(businessId, "past_due");

    await owner.approveReviewText({ reviewId });

    expect((await getReview()).textStatus).toBe("approved");
  });

  test("rejects the approval of a review without text", async () => {
    const { owner, reviewId } = await createReviewFixture({ stars: 5 });

    const resultPromise = owner.approveReviewText({ reviewId });

    await expect(resultPromise).rejects.toMatchObject({
      details: { reason: "review_has_no_text" },
    });
  });

  test("does not find the review of another business", async () => {
    const { reviewId } = await createReviewFixture();
    const { owner: otherOwner } = await backend.createEmptyBusinessFixture();

    const resultPromise = otherOwner.approveReviewText({ reviewId });

    await expect(resultPromise).rejects.toMatchObject({ code: "not-found" });
  });

  test("leaves only the stars public when approved text is hidden", async () => {
    const { owner, reviewId, getPublicHtml } = await createReviewFixture();
    await owner.approveReviewText({ reviewId });

    await owner.hideReviewText({ reviewId, reason: "private_details" });

    const html = await getPublicHtml();
    expect(html).not.toContain(REVIEW_TEXT);
    expect(html).toContain("<strong>4.0</strong>");
  });

  test("rejects hiding for a reason that is not neutral", async () => {
    const { owner, reviewId } = await createReviewFixture();

    const resultPromise = owner.hideReviewText({ reviewId, reason: "negative" });

    await expect(resultPromise).rejects.toMatchObject({ details: { fieldName: "reason" } });
  });

  test("clears the reason when hidden text is approved", async () => {
    const { owner, reviewId, getReview } = await createReviewFixture();
    await owner.hideReviewText({ reviewId, reason: "abusive" });

    await owner.approveReviewText({ reviewId });

    expect(await getReview()).toMatchObject({ textStatus: "approved", hideReason: null });
  });
});

describe("replies", () => {
  test("shows only the latest version of a reply on the public page", async () => {
    const { owner, reviewId, getPublicHtml } = await createReviewFixture();
    await owner.saveReviewReply({ reviewId, text: "First version" });

    await owner.saveReviewReply({ reviewId, text: "Second version" });

    expect((await getPublicHtml()).match(/\w+ version/g)).toEqual(["Second version"]);
  });

  test("removes a deleted reply from the public page", async () => {
    const { owner, reviewId, getPublicHtml } = await createReviewFixture();
    await owner.saveReviewReply({ reviewId, text: "Thank you, Dana." });

    await owner.deleteReviewReply({ reviewId });

    expect(await getPublicHtml()).not.toContain("Thank you, Dana.");
  });

  test("rejects a blank reply", async () => {
    const { owner, reviewId } = await createReviewFixture();

    const resultPromise = owner.saveReviewReply({ reviewId, text: " \n " });

    await expect(resultPromise).rejects.toMatchObject({ details: { fieldName: "text" } });
  });
});

describe("reports", () => {
  test("keeps a reported review on the public page", async () => {
    const { getPublicHtml } = await createReportedReviewFixture();

    expect(await getPublicHtml()).toContain(REVIEW_TEXT);
  });

  test("rejects a second report while the first is undecided", async () => {
    const { owner, reviewId } = await createReportedReviewFixture();

    const resultPromise = owner.reportReview({ reviewId, reason: "abusive" });

    await expect(resultPromise).rejects.toMatchObject({
      details: { reason: "review_already_reported" },
    });
  });

  test("lists a report for the operator with its business and reason", async () => {
    const { businessId, reviewId } = await createReportedReviewFixture();

    const reviews = await listReportedReviews(backend.services);

    expect(reviews).toContainEqual(
      expect.objectContaining({ id: reviewId, businessId, reportReason: "spam" }),
    );
  });

  test("closes the report and keeps the stars when the operator keeps the review", async () => {
    const { ids, getSummary } = await createReportedReviewFixture();

    await keepReportedReview(backend.services, ids);

    expect(await getSummary()).toMatchObject({ reportedReviewCount: 0, starCounts: { 1: 1 } });
  });

  test("corrects the public average when the operator removes the review", async () => {
    const { ids, addReview, getPublicHtml } = await createReportedReviewFixture();
    await addReview({ stars: 5 });

    await removeReportedReview(backend.services, ids);

    const html = await getPublicHtml();
    expect(html).toContain("<strong>5.0</strong>");
    expect(html).not.toContain(REVIEW_TEXT);
  });

  test("deletes the update on Home when the operator removes the review", async () => {
    const { ids, listRecords } = await createReportedReviewFixture();

    await removeReportedReview(backend.services, ids);

    expect(await listRecords("activity")).toEqual([]);
  });

  test("does not remove a review that nobody reported", async () => {
    const { businessId, reviewId } = await createReviewFixture();

    const resultPromise = removeReportedReview(backend.services, { businessId, reviewId });

    await expect(resultPromise).rejects.toMatchObject({
      details: { reason: "review_not_reported" },
    });
  });
});
