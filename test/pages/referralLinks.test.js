import { ADDRESS_LEAD_LIMIT, LINK_LEAD_LIMIT } from "sentby-functions/leads/submitLead.js";
import { createReferralFixture, FRIEND_FIELDS } from "../support/leads.js";
import { createReviewLink, fetchHtml, postForm } from "../support/reviewLinks.js";
import { setUpBackend } from "../support/server/setUpBackend.js";
import { findAccessibilityViolations, setUpBrowser } from "../support/server/setUpBrowser.js";

const backend = setUpBackend();
const { openPage } = setUpBrowser();

const SUBMISSION_KEY = "k".repeat(22);

async function createFriendPageFixture() {
  const fixture = await createReferralFixture(backend);
  return { ...fixture, url: backend.getPageUrl(`/f/${fixture.token}`) };
}

/** Posts a review with `SUBMISSION_KEY`, and returns the address of the form that creates a link. */
async function postReview(owner, customer) {
  const { url } = await createReviewLink(owner, { customer });
  await postForm(url, { stars: "1", submissionKey: SUBMISSION_KEY });
  return `${url}/referral-link`;
}

/** Sends `count` different requests, each from `getAddress(index)`, and returns their statuses. */
async function postLeads(url, count, getAddress) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) {
    const body = new URLSearchParams({ ...FRIEND_FIELDS, name: `Friend ${index}` });
    const headers = { "X-Forwarded-For": getAddress(index) };
    statuses.push((await fetch(url, { method: "POST", body, headers })).status);
  }
  return statuses;
}

describe("creating the link", () => {
  test("leads from a review to a friend's request without JavaScript", async () => {
    const { owner, customer, listRecords } = await backend.createBusinessFixture();
    const { url } = await createReviewLink(owner, { customer });
    const page = await openPage(url, { javaScriptEnabled: false });

    await page.getByLabel("5 stars").check();
    await page.getByRole("button", { name: "Post review" }).click();
    await page.getByRole("button", { name: "Get my link" }).click();
    await page.getByRole("link", { name: "See what they’ll see" }).click();
    await page.getByRole("heading", { name: "Alex recommends Cedar Plumbing" }).waitFor();
    await page.getByLabel("Your full name").fill("Nina Brooks");
    await page.getByLabel("Email or phone number").fill("(503) 555-0171");
    await page.getByRole("button", { name: "Ask to be contacted" }).click();

    await page.getByRole("heading", { name: "Request sent" }).waitFor();
    expect(await listRecords("leads")).toMatchObject([
      { name: "Nina Brooks", phone: "+15035550171", referrerCustomerId: customer.id },
    ]);
  });

  test.each([[{}], [{ submissionKey: "x".repeat(22) }]])(
    "is refused to someone who has only the review link and sends %j",
    async (fields) => {
      const { owner, customer } = await backend.createBusinessFixture();

      const { status } = await postForm(await postReview(owner, customer), fields);

      expect(status).toBe(403);
    },
  );

  test("returns the link that the customer already has", async () => {
    const { owner, referrer, url } = await createFriendPageFixture();
    const formUrl = await postReview(owner, referrer);

    const { html } = await postForm(formUrl, { submissionKey: SUBMISSION_KEY });

    expect(html).toContain(url);
  });
});

describe("the friend's page", () => {
  test("does not show the referrer's last name", async () => {
    const { url } = await createFriendPageFixture();

    expect(await fetchHtml(url)).not.toContain("Okafor");
  });

  test("counts a card for Home", async () => {
    const { url, getSummary } = await createFriendPageFixture();

    await postForm(url, FRIEND_FIELDS);

    expect(await getSummary()).toMatchObject({ pendingLeadCount: 1, customerCount: 1 });
  });

  test("stores a form that was sent twice once", async () => {
    const { url, listRecords } = await createFriendPageFixture();
    await postForm(url, FRIEND_FIELDS);

    await postForm(url, FRIEND_FIELDS);

    expect(await listRecords("leads")).toHaveLength(1);
  });

  test("answers a customer and a stranger alike", async () => {
    const { url } = await createFriendPageFixture();

    const customerReply = await postForm(url, { name: "Maria Okafor", contact: "503-555-0118" });

    expect(customerReply).toEqual(await postForm(url, FRIEND_FIELDS));
  });

  test("keeps the typed text, as text, when the contact is refused", async () => {
    const { url } = await createFriendPageFixture();

    const { status, html } = await postForm(url, { name: "Nina", contact: "555", message: "<b>" });

    expect(status).toBe(400);
    expect(html).toMatch(/value="Nina"[^]*value="555"[^]*&lt;b&gt;<\/textarea>/);
  });

  test("limits requests from one address", async () => {
    const { url } = await createFriendPageFixture();

    const statuses = await postLeads(url, ADDRESS_LEAD_LIMIT.maxCount + 1, () => "192.0.2.1");

    expect(statuses.slice(-2)).toEqual([200, 429]);
  });

  test("limits requests through one link from many addresses", async () => {
    const { url } = await createFriendPageFixture();
    const getAddress = (index) => `192.0.2.${index}`;

    const statuses = await postLeads(url, LINK_LEAD_LIMIT.maxCount + 1, getAddress);

    expect(statuses.slice(-2)).toEqual([200, 429]);
  });

  test("stops working when the referrer is erased", async () => {
    const { owner, referrer, url } = await createFriendPageFixture();

    await owner.eraseCustomer({ customerId: referrer.id });

    expect((await fetch(url)).status).toBe(404);
  });

  test.each([
    ["", "light"],
    ["", "dark"],
    ["/share", "light"],
  ])("has no accessibility violation at /f/<token>%s in %s mode", async (suffix, colorScheme) => {
    const { url } = await createFriendPageFixture();

    const page = await openPage(url + suffix, { colorScheme });

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
});
