import { gzipSync } from "node:zlib";
import { jest } from "@jest/globals";
import { findPostedReview } from "sentby-functions/reviews/submitReview.js";
import { createReviewLink, fetchHtml, postForm } from "../../support/reviewLinks.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const GOOGLE_REVIEW_URL = "https://g.page/r/cedar-plumbing/review";

async function createLinkFixture({ channel = "sms", hasCustomer = true } = {}) {
  const fixture = await backend.createBusinessFixture();
  const customer = hasCustomer ? fixture.customer : undefined;
  const link = await createReviewLink(fixture.owner, { customer, channel });
  const getRequest = () => fixture.getRecord("reviewRequests", link.requestId);
  return { ...fixture, ...link, getRequest };
}

async function fetchSubmissionKey(url) {
  return (await fetchHtml(url)).match(/name="submissionKey" value="([\w-]+)"/)[1];
}

afterEach(() => jest.restoreAllMocks());

describe("opening a link", () => {
  test.each(["GET", "HEAD"])("%s leaves the request unchanged", async (method) => {
    const { url, getRequest } = await createLinkFixture();
    const expectedRequest = await getRequest();

    const response = await fetch(url, { method });

    expect(response.status).toBe(200);
    expect(await getRequest()).toEqual(expectedRequest);
  });

  test("forbids referrers, caching and indexing", async () => {
    const { url } = await createLinkFixture();

    const { headers } = await fetch(url);

    expect(Object.fromEntries(headers)).toMatchObject({
      "referrer-policy": "no-referrer",
      "cache-control": "no-store",
      "x-robots-tag": "noindex, nofollow",
    });
  });

  test("responds with at most 14 KB compressed", async () => {
    const { url } = await createLinkFixture();

    const response = await fetch(url, { headers: { "Accept-Encoding": "gzip" } });

    expect(response.headers.get("Content-Encoding")).toBe("gzip");
    expect(gzipSync(await response.text()).length).toBeLessThanOrEqual(14_000);
  });

  test.each(["AAAAAAAAAAAAAAAAAAAAAA", "short", "a%2Fb"])(
    "responds with 404 to the unknown token %s",
    async (token) => {
      const response = await fetch(backend.getPageUrl(`/r/${token}`));

      expect(response.status).toBe(404);
    },
  );

  test("links a texted request's form and expired page to the opt-out page", async () => {
    const { url, businessId } = await createLinkFixture({ channel: "sms" });
    const formHtml = await fetchHtml(url);
    backend.clock.advance({ days: 15 });

    const expiredHtml = await fetchHtml(url);

    const optOutLink = `href="${backend.getPageUrl(`/u/${businessId}/`)}`;
    expect(formHtml).toContain(optOutLink);
    expect(expiredHtml).toContain(optOutLink);
  });

  test("does not reopen a completed request when `opened` arrives late", async () => {
    const { url, getRequest } = await createLinkFixture();
    await postForm(url, { stars: "5" });

    await postForm(`${url}/opened`, {});

    expect((await getRequest()).status).toBe("completed");
  });
});

describe("posting a review", () => {
  test("stores the review with its text awaiting approval and completes the request", async () => {
    const { url, customer, requestId, listRecords, getRequest } = await createLinkFixture();

    await postForm(url, { stars: "4", text: " Good work.\r\nThanks! " });

    expect(await listRecords("reviews")).toMatchObject([
      {
        requestId,
        customerId: customer.id,
        stars: 4,
        text: "Good work.\nThanks!",
        textStatus: "awaiting",
      },
    ]);
    expect((await getRequest()).status).toBe("completed");
  });

  test("stores blank text as no text", async () => {
    const { url, listRecords } = await createLinkFixture();

    await postForm(url, { stars: "5", text: " \r\n", referrerText: "" });

    expect(await listRecords("reviews")).toMatchObject([{ text: null, textStatus: "none" }]);
  });

  test.each(["", "0", "6", "4.5", "five"])(
    "rejects stars=%j and keeps the link open",
    async (stars) => {
      const { url, getRequest } = await createLinkFixture();

      const { status } = await postForm(url, { stars });

      expect(status).toBe(400);
      expect((await getRequest()).status).toBe("pending");
    },
  );

  test("stores one review for twenty simultaneous submissions", async () => {
    const { url, listRecords, getSummary } = await createLinkFixture();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postForm(url, { stars: "5" })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(410)]);
    expect(await listRecords("reviews")).toHaveLength(1);
    expect((await getSummary()).starCounts).toEqual({ 5: 1 });
  });

  test("thanks the reviewer again for a double tap, without a second review", async () => {
    const { url, getSummary } = await createLinkFixture();
    const fields = { stars: "5", submissionKey: await fetchSubmissionKey(url) };
    await postForm(url, fields);

    const { html } = await postForm(url, fields);

    expect(html).toContain("Thank you, Alex!");
    expect((await getSummary()).starCounts).toEqual({ 5: 1 });
  });

  test("rejects a link after 14 days and shows the typed text", async () => {
    const { url, listRecords } = await createLinkFixture();
    backend.clock.advance({ days: 14 });

    const { html } = await postForm(url, { stars: "5", text: "Worth the wait." });

    expect(html).toMatch(/This link has expired.*Worth the wait\./s);
    expect(await listRecords("reviews")).toEqual([]);
  });

  test("rejects the link of a canceled request", async () => {
    const { owner, url, requestId } = await createLinkFixture();
    await owner.cancelReviewRequest({ requestId });

    const { status } = await postForm(url, { stars: "5" });

    expect(status).toBe(410);
  });

  test("accepts a review after the subscription has lapsed", async () => {
    const { businessId, url } = await createLinkFixture();
    await backend.setSubscriptionStatus(businessId, "canceled");

    const { status } = await postForm(url, { stars: "5" });

    expect(status).toBe(200);
  });

  test("shows the form with the typed text when the transaction fails", async () => {
    const { url } = await createLinkFixture();
    const { firestore } = backend.services;
    jest
      .spyOn(firestore, "runTransaction")
      .mockRejectedValue(new Error("Firestore is unavailable"));

    const { status, html } = await postForm(url, { stars: "5", text: "Worth the wait." });

    expect(status).toBe(500);
    expect(html).toContain(">Worth the wait.</textarea>");
  });

  test("creates a new customer for a QR request without one, even if the name exists", async () => {
    const { url, customer, listRecords, getRecord } = await createLinkFixture({
      channel: "qr",
      hasCustomer: false,
    });

    await postForm(url, { stars: "5", customerName: customer.name });

    const [{ customerId }] = await listRecords("reviews");
    expect(customerId).not.toBe(customer.id);
    expect(await getRecord("customers", customerId)).toMatchObject({
      name: customer.name,
      reviewCount: 1,
    });
  });

  test("requires a name for a QR request without a customer", async () => {
    const { url } = await createLinkFixture({ channel: "qr", hasCustomer: false });

    const { html } = await postForm(url, { stars: "5" });

    expect(html).toContain("Enter a name.");
  });

  test("does not reveal that the typed referrer is a customer", async () => {
    const { url, addCustomer, listRecords } = await createLinkFixture();
    const referrer = await addCustomer({ name: "Maria Okafor", phone: "503-555-0118" });

    const { html } = await postForm(url, { stars: "5", referrerText: "503 555 0118" });

    expect(await listRecords("referralAnswers")).toMatchObject([
      { referrerCustomerId: referrer.id },
    ]);
    expect(html).not.toContain("Maria");
  });
});

describe("the thank-you page", () => {
  test.each(["1", "5"])("offers the Google link after a %s-star review", async (stars) => {
    const { url, businessId } = await createLinkFixture();
    const businessReference = backend.services.firestore.doc(`businesses/${businessId}`);
    await businessReference.update({ googleReviewUrl: GOOGLE_REVIEW_URL });

    const { html } = await postForm(url, { stars });

    expect(html).toContain(`href="${GOOGLE_REVIEW_URL}"`);
  });

  test("is not shown to someone else who loaded the form before the customer posted", async () => {
    const { url } = await createLinkFixture();
    const otherSubmissionKey = await fetchSubmissionKey(url);
    await postForm(url, { stars: "5", submissionKey: await fetchSubmissionKey(url) });

    const { html } = await postForm(url, { stars: "5", submissionKey: otherSubmissionKey });

    expect(html).toContain("This link was already used");
  });

  test("findPostedReview accepts only the key that the review was posted with", async () => {
    const { url, token, listRecords } = await createLinkFixture();
    const submissionKey = await fetchSubmissionKey(url);
    await postForm(url, { stars: "5", submissionKey });
    const [review] = await listRecords("reviews");
    const findReview = (key) => findPostedReview({ services: backend.services }, token, key);

    const results = await Promise.all(
      [submissionKey, review.submissionKeyHash, undefined].map(findReview),
    );

    expect(results).toMatchObject([{ review }, null, null]);
  });
});
