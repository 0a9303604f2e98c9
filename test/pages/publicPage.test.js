import { once } from "node:events";
import express from "express";
import { buildEmbedCode } from "sentby-functions/contracts/reviewWidget.js";
import { createReviewLink, postForm } from "../support/reviewLinks.js";
import { setUpBackend } from "../support/server/setUpBackend.js";
import { findAccessibilityViolations, setUpBrowser } from "../support/server/setUpBrowser.js";

const backend = setUpBackend();
const { openPage } = setUpBrowser();

const MARKUP = `"'><mark>&amp;</mark>`;
const MULTILINE_MARKUP = `${MARKUP}\n<script>alert(1)</script>`;

async function createReviewedBusiness({
  name = "Cedar Plumbing",
  customerName = "Dana Reyes",
  text = "Great work.",
} = {}) {
  const { owner, businessId } = await backend.createEmptyBusinessFixture({ name, townName: name });
  const { url, requestId: reviewId } = await createReviewLink(owner);
  await postForm(url, { stars: "4", customerName, text });
  await owner.approveReviewText({ reviewId });
  await owner.saveReviewReply({ reviewId, text });
  return { owner, businessId, pageUrl: backend.getPageUrl(`/b/${businessId}`) };
}

describe.each([
  ["public page", ""],
  ["widget", "/widget"],
])("the %s", (_, pathSuffix) => {
  test.each(["light", "dark"])(
    "has no accessibility or policy violation in the %s scheme",
    async (colorScheme) => {
      const { pageUrl } = await createReviewedBusiness();

      const page = await openPage(`${pageUrl}${pathSuffix}`, { colorScheme });

      expect(await findAccessibilityViolations(page)).toEqual([]);
      expect(page.policyViolations).toEqual([]);
    },
  );

  test("shows markup and line breaks in every user field as text, without JavaScript", async () => {
    const fields = { name: MARKUP, customerName: MARKUP, text: MULTILINE_MARKUP };
    const { pageUrl } = await createReviewedBusiness(fields);

    const page = await openPage(`${pageUrl}${pathSuffix}`, { javaScriptEnabled: false });

    expect(await page.locator("mark, script").count()).toBe(0);
    expect(await page.getByRole("heading", { level: 1 }).innerText()).toBe(MARKUP);
    expect(await page.getByRole("article").innerText()).toContain(MULTILINE_MARKUP);
  });

  test("does not scroll sideways at 320 px with unbroken names and text", async () => {
    const longWord = "W".repeat(60);
    const fields = { name: longWord, customerName: longWord, text: longWord };
    const { pageUrl } = await createReviewedBusiness(fields);

    const page = await openPage(`${pageUrl}${pathSuffix}`, {
      viewport: { width: 320, height: 600 },
    });

    expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(320);
  });
});

test("the review form and the thank-you page show markup in names as text", async () => {
  const { owner, addCustomer } = await backend.createEmptyBusinessFixture({ name: MARKUP });
  const customer = await addCustomer({ name: MARKUP });
  const page = await openPage((await createReviewLink(owner, { customer })).url);
  const formMarkCount = await page.locator("mark").count();

  await page.getByRole("radio", { name: "5 stars" }).click();
  await page.getByRole("button", { name: "Post review" }).click();

  await page.getByRole("heading", { name: `Thank you, ${MARKUP}!` }).waitFor();
  expect([formMarkCount, await page.locator("mark").count()]).toEqual([0, 0]);
});

test("draws an average of 4.5 as four and a half stars", async () => {
  const { businessId, addReview } = await backend.createEmptyBusinessFixture();
  await addReview({ stars: 4 });
  await addReview({ stars: 5, customerName: "Sam Whitlock" });

  const page = await openPage(backend.getPageUrl(`/b/${businessId}`));

  const image = page.getByRole("img", { name: "4.5 out of 5 stars" });
  const symbolId = (await image.locator("use").getAttribute("href")).slice(1);
  const stars = page.locator(`[id="${symbolId}"]`);
  expect(await stars.locator(":scope > use:not(.empty)").count()).toBe(4);
  expect(await stars.locator("svg").getAttribute("width")).toBe("12");
});

describe("a business's own website", () => {
  let server;

  beforeAll(async () => {
    server = express()
      .get("/:businessId", ({ params }, response) =>
        response.send(buildEmbedCode(backend.services.settings.pagesBaseUrl, params.businessId)),
      )
      .listen(0, "127.0.0.1");
    await once(server, "listening");
  });

  afterAll(() => server.close());

  test("shows the widget through the embed code", async () => {
    const { businessId } = await createReviewedBusiness();

    const page = await openPage(`http://127.0.0.1:${server.address().port}/${businessId}`);

    const widget = page.frameLocator("iframe");
    expect(await widget.getByRole("article").innerText()).toContain("Great work.");
  });
});
