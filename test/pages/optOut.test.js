import { getLastOptOutUrl, postOneClickUnsubscribe } from "../support/requests.js";
import { setUpBackend } from "../support/server/setUpBackend.js";
import { findAccessibilityViolations, setUpBrowser } from "../support/server/setUpBrowser.js";

const backend = setUpBackend();
const { clock, createBusinessFixture, mailer } = backend;
const { openPage } = setUpBrowser();

const OPTED_OUT_REFUSAL = { details: { reason: "opted_out" } };

/** Returns a business fixture whose customer was emailed, at a time when the cooldown is over. */
async function createEmailedFixture(options) {
  const fixture = await createBusinessFixture(options);
  const sendRequest = ({ id }, input) =>
    fixture.owner.sendReviewRequest({ customerId: id, ...input });
  await sendRequest(fixture.customer, { channel: "email" });
  clock.advance({ days: 31 });
  return {
    ...fixture,
    sendRequest,
    optOutUrl: getLastOptOutUrl(mailer),
    isOptedOut: async ({ id }) => (await fixture.getRecord("customers", id)).optedOut,
  };
}

test("opts out a texted customer from the review page, without JavaScript", async () => {
  const { owner, customer, getRecord } = await createBusinessFixture();
  const { url } = await owner.sendReviewRequest({ customerId: customer.id, channel: "sms" });
  const page = await openPage(url, { javaScriptEnabled: false });

  await page.getByRole("link", { name: /Stop messages/ }).click();
  await page.getByRole("button", { name: "Unsubscribe" }).click();

  await page.getByRole("heading", { name: "You’re unsubscribed" }).waitFor();
  expect(await getRecord("customers", customer.id)).toMatchObject({ optedOut: true });
});

test("has no accessibility violation", async () => {
  const { optOutUrl } = await createEmailedFixture();

  const page = await openPage(optOutUrl);

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("shows markup in the business's name as text", async () => {
  const { optOutUrl } = await createEmailedFixture({ name: "<img src=x> & Sons" });

  const html = await (await fetch(optOutUrl)).text();

  expect(html).toContain("&lt;img src=x&gt; &amp; Sons will no longer");
  expect(html).not.toContain("<img src=x>");
});

test("is not cached or indexed", async () => {
  const { optOutUrl } = await createEmailedFixture();

  const { headers } = await fetch(optOutUrl);

  expect(headers.get("Cache-Control")).toBe("no-store");
  expect(headers.get("X-Robots-Tag")).toContain("noindex");
});

test.each(["GET", "HEAD"])("changes nothing on %s", async (method) => {
  const { customer, optOutUrl, sendRequest } = await createEmailedFixture();

  await fetch(optOutUrl, { method });

  await expect(sendRequest(customer, { channel: "email" })).resolves.toHaveProperty("url");
});

test("accepts a one-click request years later, without a redirect", async () => {
  const { customer, optOutUrl, isOptedOut } = await createEmailedFixture();
  clock.advance({ years: 5 });

  const response = await postOneClickUnsubscribe(optOutUrl);

  expect(response.status).toBe(200);
  expect(await isOptedOut(customer)).toBe(true);
});

test("accepts a one-click request sent as multipart/form-data", async () => {
  const { customer, optOutUrl, isOptedOut } = await createEmailedFixture();
  const body = new FormData();
  body.set("List-Unsubscribe", "One-Click");

  await fetch(optOutUrl, { method: "POST", body });

  expect(await isOptedOut(customer)).toBe(true);
});

test("says so when the contact has already opted out", async () => {
  const { optOutUrl } = await createEmailedFixture();
  await postOneClickUnsubscribe(optOutUrl);

  const html = await (await fetch(optOutUrl)).text();

  expect(html).toContain("You’re unsubscribed");
});

test.each([
  ["a truncated token", (url) => url.slice(0, -4)],
  ["a short token", (url) => url.replace(/[^/]+$/, "x")],
])("answers 404 for %s", async (_, changeUrl) => {
  const { optOutUrl } = await createEmailedFixture();

  const response = await postOneClickUnsubscribe(changeUrl(optOutUrl));

  expect(response.status).toBe(404);
});

test("answers 404 for a token of another business", async () => {
  const { businessId, optOutUrl } = await createEmailedFixture();
  const otherBusiness = await createBusinessFixture();

  const response = await postOneClickUnsubscribe(
    optOutUrl.replace(businessId, otherBusiness.businessId),
  );

  expect(response.status).toBe(404);
});

test.each([{ channel: "email" }, { channel: "sms" }, { channel: "sms", fromOwnPhone: true }])(
  "blocks a later request with %j",
  async (input) => {
    const { customer, optOutUrl, sendRequest } = await createEmailedFixture();

    await postOneClickUnsubscribe(optOutUrl);

    await expect(sendRequest(customer, input)).rejects.toMatchObject(OPTED_OUT_REFUSAL);
  },
);

test("marks every customer with the contact, and no other", async () => {
  const { customer, addCustomer, optOutUrl, isOptedOut } = await createEmailedFixture();
  const duplicate = await addCustomer({ name: "Sam Moreno", email: customer.email });
  const otherCustomer = await addCustomer({ name: "Grace Kim", email: "grace@example.com" });

  await postOneClickUnsubscribe(optOutUrl);

  expect(await Promise.all([duplicate, otherCustomer].map(isOptedOut))).toEqual([true, false]);
});

test("blocks a later record that has only the customer's other contact", async () => {
  const { customer, addCustomer, optOutUrl, sendRequest } = await createEmailedFixture();
  await postOneClickUnsubscribe(optOutUrl);

  const duplicate = await addCustomer({ name: "A. Moreno", phone: customer.phone });

  await expect(sendRequest(duplicate, { channel: "sms" })).rejects.toMatchObject(OPTED_OUT_REFUSAL);
});

test("works after the customer is merged", async () => {
  const { owner, customer, addCustomer, optOutUrl, isOptedOut } = await createEmailedFixture();
  const target = await addCustomer({ name: "Alexander Moreno" });
  await owner.mergeCustomers({ sourceCustomerId: customer.id, targetCustomerId: target.id });

  await postOneClickUnsubscribe(optOutUrl);

  expect(await isOptedOut(target)).toBe(true);
});

test("works after the customer is erased", async () => {
  const { owner, customer, addCustomer, optOutUrl, sendRequest } = await createEmailedFixture();
  await owner.eraseCustomer({ customerId: customer.id });

  await postOneClickUnsubscribe(optOutUrl);

  const newRecord = await addCustomer({ name: "Alex Moreno", email: customer.email });
  await expect(sendRequest(newRecord, { channel: "email" })).rejects.toMatchObject(
    OPTED_OUT_REFUSAL,
  );
});
