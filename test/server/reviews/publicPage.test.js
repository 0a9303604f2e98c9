import { MAX_REVIEW_TEXT_LENGTH } from "sentby-functions/contracts/reviews.js";
import { fetchHtml } from "../../support/reviewLinks.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

async function createPageFixture(options) {
  const fixture = await backend.createBusinessFixture(options);
  const pageUrl = backend.getPageUrl(`/b/${fixture.businessId}`);

  async function addApprovedReviews(texts) {
    for (const text of texts) {
      const review = await fixture.addReview({ customer: fixture.customer, text });
      await fixture.owner.approveReviewText({ reviewId: review.id });
    }
  }

  return { ...fixture, pageUrl, widgetUrl: `${pageUrl}/widget`, addApprovedReviews };
}

describe("the public page", () => {
  test("says that a new business has no reviews", async () => {
    const { pageUrl } = await createPageFixture();

    expect(await fetchHtml(pageUrl)).toContain("No reviews yet");
  });

  test("shows the author as first name and initial only", async () => {
    const { pageUrl, addReview } = await createPageFixture();
    await addReview({ customerName: "Maria Okafor" });

    const html = await fetchHtml(pageUrl);

    expect(html).toContain("Maria O.");
    expect(html).not.toContain("Okafor");
  });

  test("keeps the stars of an erased customer without a name", async () => {
    const { owner, customer, pageUrl, addReview } = await createPageFixture();
    await addReview({ customer });

    await owner.eraseCustomer({ customerId: customer.id });

    expect(await fetchHtml(pageUrl)).toContain("<strong>A customer</strong>");
  });

  test("says how many of the written comments are shown", async () => {
    const { owner, pageUrl, addReview, addApprovedReviews } = await createPageFixture();
    await addApprovedReviews(["Approved"]);
    await addReview({ text: "Awaiting" });
    await addReview({ text: null });
    const hiddenReview = await addReview({ text: "Hidden" });
    await owner.hideReviewText({ reviewId: hiddenReview.id, reason: "abusive" });

    expect(await fetchHtml(pageUrl)).toContain("1 of 3 is shown");
  });

  test("lists each review once across pages when all have the same time", async () => {
    const { pageUrl, addApprovedReviews } = await createPageFixture();
    backend.clock.setNow(new Date());
    const texts = Array.from({ length: 12 }, (_, index) => `Job number ${index}`);
    await addApprovedReviews(texts);

    const firstHtml = await fetchHtml(pageUrl);
    const secondHtml = await fetchHtml(firstHtml.match(/rel="next" href="([^"]+)"/)[1]);

    expect(`${firstHtml}${secondHtml}`.match(/Job number \d+/g).sort()).toEqual(texts.sort());
    expect(secondHtml).not.toContain('rel="next"');
  });

  test.each(["x", "1.a/b", "99999999999999999.a", "1.a&after=2.b"])(
    "responds with 404 to the malformed cursor %s",
    async (cursor) => {
      const { pageUrl } = await createPageFixture();

      const response = await fetch(`${pageUrl}?after=${cursor}`);

      expect(response.status).toBe(404);
    },
  );

  test.each(["dealsAfter", "postsAfter"])("responds with 404 to a malformed %s", async (name) => {
    const { pageUrl } = await createPageFixture();

    const response = await fetch(`${pageUrl}?${name}=x`);

    expect(response.status).toBe(404);
  });

  test("responds with 404 for an unknown business", async () => {
    const response = await fetch(backend.getPageUrl("/b/unknown"));

    expect(response.status).toBe(404);
  });
});

describe("the widget", () => {
  test("shows approved text only", async () => {
    const { widgetUrl, addReview, addApprovedReviews } = await createPageFixture();
    await addApprovedReviews(["Approved comment"]);
    await addReview({ text: "Awaiting comment" });

    expect((await fetchHtml(widgetUrl)).match(/(Approved|Awaiting) comment/g)).toEqual([
      "Approved comment",
    ]);
  });

  test("has no empty list and no notice about comments before the first review", async () => {
    const { widgetUrl } = await createPageFixture();

    expect(await fetchHtml(widgetUrl)).not.toMatch(/Newest reviews|written comments/);
  });

  test("stays under 10 KB uncompressed with long reviews and a long name", async () => {
    const { widgetUrl, addApprovedReviews } = await createPageFixture({ name: "N".repeat(80) });
    await addApprovedReviews(Array(4).fill("好".repeat(MAX_REVIEW_TEXT_LENGTH)));

    expect(Buffer.byteLength(await fetchHtml(widgetUrl))).toBeLessThan(10_000);
  });

  test("neither contains nor allows a script", async () => {
    const { widgetUrl } = await createPageFixture();

    const response = await fetch(widgetUrl);

    expect(await response.text()).not.toContain("<script");
    expect(response.headers.get("Content-Security-Policy")).toMatch(
      /^default-src 'none'(?!.*script)/,
    );
  });
});
