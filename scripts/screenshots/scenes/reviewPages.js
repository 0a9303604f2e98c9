import { createFixtures } from "../../../test/support/fixtures.js";
import { PHONE_ONLY } from "../sceneHelpers.js";

/** Returns a review link of a new business, because opening and posting change its data. */
async function createLink(backend, { channel = "sms", hasCustomer = true } = {}) {
  const { owner, customer, businessId } = await createFixtures(backend).createBusinessFixture();
  const businessReference = backend.services.firestore.doc(`businesses/${businessId}`);
  await businessReference.update({ googleReviewUrl: "https://g.page/r/cedar-plumbing/review" });
  const customerId = hasCustomer ? customer.id : null;
  const { url } = await owner.sendReviewRequest({ customerId, channel });
  return url;
}

async function postReview(page, url, text) {
  await page.goto(url);
  await page.getByRole("radio", { name: "5 stars" }).click();
  await page.getByLabel("Tell others about it").fill(text);
  await Promise.all([
    page.waitForEvent("load"),
    page.getByRole("button", { name: "Post review" }).click(),
  ]);
}

function openPublicPage({ page, pagesBaseUrl, businessId }) {
  return page.goto(`${pagesBaseUrl}/b/${businessId}`);
}

const scenes = [
  {
    name: "web-review",
    isPublished: true,
    async show({ page, backend }) {
      await page.goto(await createLink(backend));
      await page.getByRole("radio", { name: "5 stars" }).click();
    },
  },
  {
    name: "web-review-qr",
    variants: PHONE_ONLY,
    async show({ page, backend }) {
      await page.goto(await createLink(backend, { channel: "qr", hasCustomer: false }));
    },
  },
  {
    name: "web-review-refused",
    variants: PHONE_ONLY,
    async show({ page, backend }) {
      await postReview(page, await createLink(backend), "On time and tidy. ".repeat(120));
    },
  },
  {
    name: "web-review-thanks",
    async show({ page, backend }) {
      await postReview(page, await createLink(backend), "On time, tidy and fairly priced.");
    },
  },
  {
    name: "web-review-used",
    variants: PHONE_ONLY,
    async show({ page, backend }) {
      const url = await createLink(backend);
      await postReview(page, url, "");
      await page.goto(url);
    },
  },
  {
    name: "web-review-expired",
    variants: PHONE_ONLY,
    async show({ page, backend }) {
      backend.clock.advance({ days: -15 });
      const url = await createLink(backend);
      backend.clock.reset();
      await page.goto(url);
    },
  },
  {
    name: "web-review-unknown",
    variants: PHONE_ONLY,
    show: ({ page, pagesBaseUrl }) => page.goto(`${pagesBaseUrl}/r/unknown`),
  },
  { name: "web-business", isPublished: true, isViewportOnly: true, show: openPublicPage },
  { name: "web-business-full", show: openPublicPage },
  {
    name: "web-business-older-reviews",
    variants: PHONE_ONLY,
    async show(context) {
      await openPublicPage(context);
      const link = context.page.getByRole("link", { name: "Older reviews" });
      await context.page.goto(await link.getAttribute("href"));
    },
  },
  { name: "web-business-empty", login: "newOwner", variants: PHONE_ONLY, show: openPublicPage },
  {
    name: "web-widget",
    show: ({ page, pagesBaseUrl, businessId }) =>
      page.goto(`${pagesBaseUrl}/b/${businessId}/widget`),
  },
];

export default scenes.map((scene) => ({ ...scene, isWebPage: true }));
