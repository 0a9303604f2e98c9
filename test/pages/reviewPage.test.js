import { MAX_REVIEW_TEXT_LENGTH } from "sentby-functions/contracts/reviews.js";
import { createReviewLink, postForm } from "../support/reviewLinks.js";
import { setUpBackend } from "../support/server/setUpBackend.js";
import { findAccessibilityViolations, setUpBrowser } from "../support/server/setUpBrowser.js";

const backend = setUpBackend();
const { openPage } = setUpBrowser();

async function createLinkFixture({ channel = "sms" } = {}) {
  const fixture = await backend.createBusinessFixture();
  const link = await createReviewLink(fixture.owner, { customer: fixture.customer, channel });
  return { ...fixture, ...link };
}

const getStar = (page, stars) => page.getByRole("radio", { name: `${stars} star` });
const getHeadingText = (page) => page.getByRole("heading", { level: 1 }).textContent();

async function pressPost(page) {
  await Promise.all([
    page.waitForEvent("load"),
    page.getByRole("button", { name: "Post review" }).click(),
  ]);
}

test.each([true, false])(
  "posts a review in two taps with javaScriptEnabled=%s",
  async (javaScriptEnabled) => {
    const { url, listRecords } = await createLinkFixture();
    const page = await openPage(url, { javaScriptEnabled });

    await getStar(page, 4).click();
    await pressPost(page);

    expect(await getHeadingText(page)).toBe("Thank you, Alex!");
    expect(await listRecords("reviews")).toMatchObject([{ stars: 4 }]);
    expect(page.policyViolations).toEqual([]);
  },
);

test("starts with no star selected", async () => {
  const { url } = await createLinkFixture();

  const page = await openPage(url);

  expect(await page.getByRole("radio", { checked: false }).count()).toBe(5);
});

test("posts a review with the keyboard alone", async () => {
  const { url, listRecords } = await createLinkFixture();
  const page = await openPage(url);

  for (const key of ["Tab", "ArrowRight", "ArrowRight", "Enter"]) await page.keyboard.press(key);

  await page.getByText("Thank you, Alex!").waitFor();
  expect(await listRecords("reviews")).toMatchObject([{ stars: 3 }]);
});

test("marks a texted request as opened on the first interaction, not on load", async () => {
  const { url, requestId, getRecord } = await createLinkFixture({ channel: "sms" });
  const page = await openPage(url);
  await page.waitForLoadState("networkidle");
  const requestAfterLoad = await getRecord("reviewRequests", requestId);

  await Promise.all([page.waitForResponse(`${url}/opened`), getStar(page, 5).click()]);

  expect(requestAfterLoad.status).toBe("pending");
  expect((await getRecord("reviewRequests", requestId)).status).toBe("opened");
});

test("marks a QR request as opened on load", async () => {
  const { url, requestId, getRecord } = await createLinkFixture({ channel: "qr" });
  const page = await openPage("about:blank");

  await Promise.all([page.waitForResponse(`${url}/opened`), page.goto(url)]);

  expect((await getRecord("reviewRequests", requestId)).status).toBe("opened");
});

test("keeps every entered value when the text is too long", async () => {
  const { url } = await createLinkFixture();
  const page = await openPage(url, { javaScriptEnabled: false });
  const text = `</textarea><b>Second line:\n${"x".repeat(MAX_REVIEW_TEXT_LENGTH)}`;
  await getStar(page, 4).click();
  await page.getByLabel("Tell others about it").fill(text);
  await page.getByLabel("Who sent you?").fill('"><i>Maria');

  await pressPost(page);

  expect(await page.getByText("Use 2,000 characters or fewer.").isVisible()).toBe(true);
  expect(await getStar(page, 4).isChecked()).toBe(true);
  expect(await page.getByLabel("Tell others about it").inputValue()).toBe(text);
  expect(await page.getByLabel("Who sent you?").inputValue()).toBe('"><i>Maria');
});

test("acceptance check 3: rejects a second referral answer and keeps the count and the review", async () => {
  const { owner, customer, url, addCustomer, listRecords } = await createLinkFixture();
  await addCustomer({ name: "Maria Okafor" });
  const secondLink = await createReviewLink(owner, { customer });
  const [firstPage, secondPage] = [await openPage(url), await openPage(secondLink.url)];

  for (const page of [firstPage, secondPage]) {
    await getStar(page, 5).click();
    await page.getByLabel("Who sent you?").fill("Maria Okafor");
    await pressPost(page);
  }

  expect(await secondPage.getByRole("status").textContent()).toContain("already answered");
  expect(await listRecords("referrers")).toMatchObject([
    { referrerName: "Maria Okafor", allTimeCount: 1 },
  ]);
  expect(await listRecords("reviews")).toHaveLength(2);
});

test("no longer asks who sent a customer who has answered", async () => {
  const { owner, customer, url } = await createLinkFixture();
  await postForm(url, { stars: "5", referrerText: "The hardware store" });
  const secondLink = await createReviewLink(owner, { customer });

  const page = await openPage(secondLink.url);

  expect(await page.getByLabel("Who sent you?").count()).toBe(0);
});

describe.each(["light", "dark"])("accessibility in the %s scheme", (colorScheme) => {
  test("the form, its refusal and the thank-you page have no violation", async () => {
    const { owner } = await backend.createBusinessFixture();
    const page = await openPage((await createReviewLink(owner)).url, { colorScheme });
    const violations = await findAccessibilityViolations(page);
    await getStar(page, 5).click();

    for (const name of [" ", "Ana Ruiz"]) {
      await page.getByLabel("Your name").fill(name);
      await pressPost(page);
      violations.push(...(await findAccessibilityViolations(page)));
    }

    expect(await getHeadingText(page)).toBe("Thank you, Ana!");
    expect(violations).toEqual([]);
  });

  test.each([
    ["This link was already used", ({ url }) => postForm(url, { stars: "5" })],
    ["This link has expired", () => backend.clock.advance({ days: 15 })],
    [
      "We can’t find that page",
      ({ token }) => backend.services.firestore.doc(`reviewLinks/${token}`).delete(),
    ],
  ])("the page %j has no violation", async (expectedHeading, closeLink) => {
    const link = await createLinkFixture();
    await closeLink(link);

    const page = await openPage(link.url, { colorScheme });

    expect(await getHeadingText(page)).toBe(expectedHeading);
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
});
