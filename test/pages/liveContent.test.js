import { SAMPLE_JPEG_BASE64 } from "../../dev/fakes/app/sampleImages.js";
import { setUpBackend } from "../support/server/setUpBackend.js";
import { findAccessibilityViolations, setUpBrowser } from "../support/server/setUpBrowser.js";

const backend = setUpBackend();
const { openPage } = setUpBrowser();
const { clock, createEmptyBusinessFixture, getPageUrl } = backend;

const NOW = Date.parse("2030-01-10T18:00:00Z");
const END_OF_JAN_31 = Date.parse("2030-01-31T23:59:59.999-08:00");
const DEAL = { type: "deal", title: "$25 off", endsAt: END_OF_JAN_31, redemptionLimit: 8 };
const TIP = { type: "tip", title: "Find your shutoff", body: "It is near the meter." };

beforeEach(() => clock.setNow(NOW));

async function fetchPublicPage(businessId) {
  const response = await fetch(getPageUrl(`/b/${businessId}`));
  expect(response.status).toBe(200);
  return response.text();
}

test("shows a deal with its end, what is left and a link to get it", async () => {
  const { owner, businessId } = await createEmptyBusinessFixture();
  const { contentId } = await owner.createContent(DEAL);

  const html = await fetchPublicPage(businessId);

  expect(html).toContain("Until Jan 31 · 8 left");
  expect(html).toContain(`href="${getPageUrl(`/b/${businessId}/deals/${contentId}`)}"`);
});

test("hides an item past its end before the scheduled job runs", async () => {
  const { owner, businessId } = await createEmptyBusinessFixture();
  await owner.createContent(DEAL);

  clock.setNow(END_OF_JAN_31 + 1);

  expect(await fetchPublicPage(businessId)).not.toContain(DEAL.title);
});

test("hides drafts and scheduled items", async () => {
  const { owner, businessId } = await createEmptyBusinessFixture();
  await owner.createContentDraft(TIP);
  await owner.createContent({ ...TIP, publishAt: NOW + 60_000 });

  expect(await fetchPublicPage(businessId)).not.toContain(TIP.title);
});

test("keeps a deal on the page after many newer tips", async () => {
  const { owner, businessId } = await createEmptyBusinessFixture();
  await owner.createContent(DEAL);
  clock.advance({ hours: 1 });
  for (let index = 0; index < 12; index += 1) await owner.createContent(TIP);

  expect(await fetchPublicPage(businessId)).toContain(DEAL.title);
});

test("shows markup in a title and a body as text", async () => {
  const { owner, businessId } = await createEmptyBusinessFixture();
  const markup = '"><marquee>Hi</marquee>';
  await owner.createContent({ ...DEAL, title: markup });
  await owner.createContent({ ...TIP, title: markup, body: markup });

  expect(await fetchPublicPage(businessId)).not.toContain("<marquee>");
});

test("shows a tip's photo and text without an accessibility violation", async () => {
  const { owner, businessId } = await createEmptyBusinessFixture();
  await owner.createContent(DEAL);
  await owner.createContent({ ...TIP, photoBase64: SAMPLE_JPEG_BASE64 });

  const page = await openPage(getPageUrl(`/b/${businessId}`));

  const tip = page.getByRole("article").filter({ hasText: TIP.body });
  expect(await tip.locator("img").count()).toBe(1);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("continues the posts on a page of their own without an accessibility violation", async () => {
  const { owner, businessId } = await createEmptyBusinessFixture();
  await owner.createContent({ ...TIP, title: "Oldest tip" });
  clock.advance({ hours: 1 });
  for (let index = 0; index < 6; index += 1) await owner.createContent(TIP);
  const page = await openPage(getPageUrl(`/b/${businessId}`));

  await page.getByRole("link", { name: "Older posts" }).click();

  await page.getByRole("link", { name: "Back to Cedar Plumbing" }).waitFor();
  expect(await page.getByRole("heading", { level: 3 }).allInnerTexts()).toEqual(["Oldest tip"]);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
