import { CONTACT_SEND_LIMIT } from "sentby-functions/auth/oneTimeCodes.js";
import { createDealFixture, DEAL_INPUT } from "../support/deals.js";
import { createUniqueEmail } from "../support/fixtures.js";
import { createWrongCode, getLatestCode } from "../support/oneTimeCodes.js";
import { fetchHtml, postForm } from "../support/reviewLinks.js";
import { setUpBackend } from "../support/server/setUpBackend.js";
import { findAccessibilityViolations, setUpBrowser } from "../support/server/setUpBrowser.js";

const backend = setUpBackend();
const { clock, mailer, smsSender } = backend;
const { openPage } = setUpBrowser();

const DAY_MS = 86_400_000;

async function createDealPageFixture(dealInput) {
  const fixture = await createDealFixture(backend, dealInput);
  const url = backend.getPageUrl(`/b/${fixture.businessId}/deals/${fixture.contentId}`);
  const visitor = { name: "Nina Brooks", contact: createUniqueEmail() };

  const postProof = (fields) =>
    fetch(`${url}/verify`, { method: "POST", body: new URLSearchParams(fields) });

  /** Goes through both forms and returns the last response. `overrides` replace `visitor`'s fields. */
  async function claimDeal(overrides) {
    const fields = { ...visitor, ...overrides };
    await postForm(url, fields);
    const sender = fields.contact.includes("@") ? mailer : smsSender;
    return postProof({ ...fields, code: getLatestCode(sender) });
  }

  const getRedemption = async () => (await fixture.listRecords("redemptions"))[0];
  const decideRedemption = async (operationName) =>
    fixture.owner[operationName]({ redemptionId: (await getRedemption()).id });
  return { ...fixture, url, visitor, postProof, claimDeal, getRedemption, decideRedemption };
}

async function submitClaimForm(page, { name, contact }) {
  await page.getByLabel("Your full name").fill(name);
  await page.getByLabel("Email or mobile number").fill(contact);
  await page.getByRole("button", { name: "Get deal" }).click();
  await page.getByLabel("Six-digit code").waitFor();
}

describe("in a browser", () => {
  test("leads from the public page to the code without JavaScript", async () => {
    const { businessId, visitor, getRedemption } = await createDealPageFixture();
    const page = await openPage(backend.getPageUrl(`/b/${businessId}`), {
      javaScriptEnabled: false,
    });

    await page.getByRole("link", { name: /Get deal/ }).click();
    await submitClaimForm(page, visitor);
    await page.getByLabel("Six-digit code").fill(getLatestCode(mailer));
    await page.getByRole("button", { name: "Show my deal" }).click();

    await page.getByRole("heading", { name: "Your deal is saved" }).waitFor();
    const { code } = await getRedemption();
    expect(await page.getByText(code).isVisible()).toBe(true);
    expect(await page.getByRole("img", { name: `QR code for ${code}` }).isVisible()).toBe(true);
    expect(page.policyViolations).toEqual([]);
  });

  test("sends the one-time code again", async () => {
    const { url, visitor } = await createDealPageFixture();
    const page = await openPage(url, { javaScriptEnabled: false });
    await submitClaimForm(page, visitor);

    await page.getByRole("button", { name: "Send it again" }).click();

    await page.getByText("Sent again.").waitFor();
    expect(mailer.sentMessages).toHaveLength(2);
  });

  test.each(["light", "dark"])("has no accessibility violation in %s mode", async (colorScheme) => {
    const { url, visitor, claimDeal } = await createDealPageFixture({ dealTerms: "One each." });
    const page = await openPage(url, { colorScheme });

    const violations = await findAccessibilityViolations(page);
    await submitClaimForm(page, visitor);
    violations.push(...(await findAccessibilityViolations(page)));
    await page.goto((await claimDeal()).url);
    violations.push(...(await findAccessibilityViolations(page)));

    expect(violations).toEqual([]);
  });
});

describe("the forms", () => {
  test("store nothing before the contact is proved", async () => {
    const { url, visitor, postProof, getSummary, listRecords } = await createDealPageFixture();
    await postForm(url, visitor);

    const response = await postProof({ ...visitor, code: createWrongCode(getLatestCode(mailer)) });

    expect(await response.text()).toContain("Invalid code");
    expect(await listRecords("redemptions")).toEqual([]);
    expect(await getSummary()).toMatchObject({ customerCount: 1 });
  });

  test("keep the typed text when the contact is refused", async () => {
    const { url } = await createDealPageFixture();

    const { status, html } = await postForm(url, { name: "Nina Brooks", contact: "nina@" });

    expect(status).toBe(400);
    expect(html).toMatch(/value="Nina Brooks"[^]*value="nina@"[^]*Enter an email like/);
  });

  test("limit how many one-time codes a contact gets", async () => {
    const { url, visitor } = await createDealPageFixture();
    for (let count = 0; count < CONTACT_SEND_LIMIT.maxCount; count += 1) {
      await postForm(url, visitor);
    }

    expect((await postForm(url, visitor)).status).toBe(429);
  });

  test("answer a customer and a stranger alike", async () => {
    const { url, customer, visitor } = await createDealPageFixture();
    async function getMaskedReply(contact) {
      const { html } = await postForm(url, { name: customer.name, contact });
      return html.replaceAll(contact, "").replace(/name="submissionKey" value=".*?"/, "");
    }

    expect(await getMaskedReply(customer.email)).toBe(await getMaskedReply(visitor.contact));
  });

  test("lead a repeated submission to the same page", async () => {
    const { url, visitor, postProof } = await createDealPageFixture();
    await postForm(url, visitor);
    const fields = { ...visitor, code: getLatestCode(mailer), submissionKey: "k".repeat(22) };
    const firstResponse = await postProof(fields);

    const secondResponse = await postProof(fields);

    expect(secondResponse.url).toMatch(/\/d\/\w+$/);
    expect(secondResponse.url).toBe(firstResponse.url);
  });

  test("show markup in the deal and the name as text", async () => {
    const markup = '"><img src=x>';
    const { url, visitor } = await createDealPageFixture({ title: markup, dealTerms: markup });

    const { html } = await postForm(url, { ...visitor, name: markup });

    expect(html + (await fetchHtml(url))).not.toContain("<img src=x>");
  });

  test("are not shown for a scheduled deal, whose title stays private", async () => {
    const { url } = await createDealPageFixture({ publishAt: Date.now() + DAY_MS });

    const response = await fetch(url);

    expect(response.status).toBe(404);
    expect(await response.text()).not.toContain(DEAL_INPUT.title);
  });
});

describe("a proved contact", () => {
  test("saves the deal for the customer with that number and name", async () => {
    const { customer, claimDeal, listRecords } = await createDealPageFixture();

    await claimDeal({ name: "alex moreno", contact: "(503) 555 0142" });

    expect(await listRecords("dealSaves")).toMatchObject([{ customerId: customer.id }]);
  });

  test("gets the same code and no second customer under another name", async () => {
    const { claimDeal, getSummary, getRedemption } = await createDealPageFixture();
    await claimDeal();

    const response = await claimDeal({ name: "N. Other" });

    expect(await response.text()).toContain((await getRedemption()).code);
    expect(await getSummary()).toMatchObject({ customerCount: 2, pendingRedemptionCount: 1 });
  });

  test("cannot redeem the deal again under another name", async () => {
    const { claimDeal, decideRedemption, listRecords } = await createDealPageFixture();
    await claimDeal();
    await decideRedemption("confirmRedemption");

    const response = await claimDeal({ name: "N. Other" });

    expect(await response.text()).toContain("already used this deal");
    expect(await listRecords("redemptions")).toHaveLength(1);
  });

  test("cannot redeem the deal again in the consumer app", async () => {
    const { claimDeal, decideRedemption, visitor, createConsumer, contentId } =
      await createDealPageFixture();
    await claimDeal();
    await decideRedemption("confirmRedemption");
    const consumer = await createConsumer({ contact: visitor.contact });

    await expect(consumer.requestRedemption({ contentId })).rejects.toMatchObject({
      details: { reason: "already_redeemed" },
    });
  });
});

describe("the code's page", () => {
  test("is not cached or indexed and sends no referrer", async () => {
    const { claimDeal } = await createDealPageFixture();

    const { headers } = await claimDeal();

    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-robots-tag": "noindex, nofollow",
    });
  });

  test.each([
    ["confirmRedemption", "Deal used"],
    ["declineRedemption", "This code was declined"],
  ])("after %s says “%s”", async (operationName, expectedText) => {
    const { claimDeal, decideRedemption } = await createDealPageFixture();
    const { url } = await claimDeal();

    await decideRedemption(operationName);

    expect(await fetchHtml(url)).toContain(expectedText);
  });

  test("says that the deal has ended", async () => {
    const endsAt = Date.now() + DAY_MS;
    const { url } = await (await createDealPageFixture({ endsAt })).claimDeal();

    clock.setNow(endsAt);

    expect(await fetchHtml(url)).toContain("This deal has ended.");
  });

  test("stops working when the customer is erased", async () => {
    const { owner, claimDeal, getRedemption } = await createDealPageFixture();
    const { url } = await claimDeal();

    await owner.eraseCustomer({ customerId: (await getRedemption()).customerId });

    expect((await fetch(url)).status).toBe(404);
  });
});
