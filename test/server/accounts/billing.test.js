import { createHmac, randomUUID } from "node:crypto";
import { SUBSCRIPTION_STATUSES } from "sentby-functions/contracts/access.js";
import { setSubscriptionStatus } from "sentby-functions/billing/setSubscriptionStatus.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const { services, createEmptyBusinessFixture, getPageUrl } = setUpBackend();

const OCCURRED_AT = Date.now() - 60_000;

function createSignature(body, secret = services.settings.billingWebhookSecret) {
  return createHmac("sha256", secret).update(body).digest("hex");
}

async function createWebhookFixture() {
  const { businessId, getBusiness } = await createEmptyBusinessFixture({
    subscriptionStatus: "none",
  });
  function postEvent(fields, signBody = createSignature) {
    const event = { eventId: randomUUID(), businessId, status: "active", occurredAt: OCCURRED_AT };
    const body = JSON.stringify({ ...event, ...fields });
    return fetch(getPageUrl("/billing/webhook"), {
      method: "POST",
      headers: { "Content-Type": "application/json", "X-Sentby-Signature": signBody(body) },
      body,
    });
  }
  const getStatus = async () => (await getBusiness()).subscriptionStatus;
  return { businessId, getBusiness, getStatus, postEvent };
}

test.each(SUBSCRIPTION_STATUSES)("applies a signed event with status=%s", async (status) => {
  const { postEvent, getStatus } = await createWebhookFixture();
  await postEvent({ occurredAt: OCCURRED_AT - 1 });

  await postEvent({ status });

  expect(await getStatus()).toBe(status);
});

test("keeps billingCustomerId when a later event omits it", async () => {
  const { postEvent, getBusiness } = await createWebhookFixture();
  await postEvent({ billingCustomerId: "customer-7" });

  await postEvent({ status: "past_due", occurredAt: OCCURRED_AT + 1 });

  expect(await getBusiness()).toMatchObject({ billingCustomerId: "customer-7" });
});

test.each([
  ["missing", () => ""],
  ["malformed", () => "not hex"],
  ["made with another secret", (body) => createSignature(body, "other-secret")],
  ["made for another body", (body) => createSignature(body.replace("active", "none"))],
])("rejects an event whose signature is %s", async (_, signBody) => {
  const { postEvent, getStatus } = await createWebhookFixture();

  const response = await postEvent({}, signBody);

  expect([response.status, await getStatus()]).toEqual([401, "none"]);
});

test("ignores a replayed event, also when a later event has the same time", async () => {
  const { postEvent, getStatus } = await createWebhookFixture();
  await postEvent({ eventId: "first" });
  await postEvent({ status: "canceled" });

  const response = await postEvent({ eventId: "first" });

  expect([await response.json(), await getStatus()]).toEqual([
    { outcome: "duplicate" },
    "canceled",
  ]);
});

test("ignores an event that is older than the applied one", async () => {
  const { postEvent, getStatus } = await createWebhookFixture();
  await postEvent({ status: "canceled" });

  const response = await postEvent({ occurredAt: OCCURRED_AT - 1 });

  expect([await response.json(), await getStatus()]).toEqual([{ outcome: "stale" }, "canceled"]);
});

test("keeps the newer of two simultaneous events", async () => {
  const { postEvent, getStatus } = await createWebhookFixture();

  await Promise.all([
    postEvent({ status: "past_due" }),
    postEvent({ occurredAt: OCCURRED_AT - 1 }),
  ]);

  expect(await getStatus()).toBe("past_due");
});

test("keeps an operator's status when an older event arrives", async () => {
  const { businessId, postEvent, getStatus } = await createWebhookFixture();
  await setSubscriptionStatus(services, { businessId, status: "trialing" });

  await postEvent({ status: "canceled" });

  expect(await getStatus()).toBe("trialing");
});

test.each([
  ["status", "paid"],
  ["eventId", ""],
  ["businessId", "a/b"],
  ["occurredAt", "yesterday"],
  ["occurredAt", Math.floor(OCCURRED_AT / 1000)],
  ["occurredAt", Date.UTC(2099, 0)],
])("names the invalid field in an event with %s=%j", async (fieldName, value) => {
  const { postEvent } = await createWebhookFixture();

  const response = await postEvent({ [fieldName]: value });

  expect([response.status, await response.json()]).toMatchObject([400, { fieldName }]);
});

test("responds with 404 for an unknown business", async () => {
  const { postEvent } = await createWebhookFixture();

  const response = await postEvent({ businessId: "unknown" });

  expect(response.status).toBe(404);
});
