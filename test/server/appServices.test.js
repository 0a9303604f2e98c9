import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { deleteApp } from "firebase/app";
import { inMemoryPersistence, signInWithCustomToken } from "firebase/auth";

import { createDevBackend } from "../../dev/backend/createDevBackend.js";
import { createEmulatorServices } from "../../dev/fakes/app/createEmulatorServices.js";
import { createFixtures } from "../support/fixtures.js";

// The app's services connect to the emulators' main project, so this file uses that project too.
const backend = createDevBackend();
const { createEmptyBusinessFixture } = createFixtures(backend);

let businessId;
let userId;
let services;
let openedUrls;

beforeEach(async () => {
  const { owner } = await createEmptyBusinessFixture({ subscriptionStatus: "trialing" });
  ({ businessId, userId } = owner);
  openedUrls = [];
  services = createEmulatorServices({
    appName: randomUUID(),
    persistence: inMemoryPersistence,
    openPage: async (url) => openedUrls.push(url),
  });
  await signInWithCustomToken(
    services.firebase.auth,
    await backend.createSignInToken(owner.contact),
  );
});

afterEach(() => deleteApp(services.firebase.app));
afterAll(() => backend.close());

async function waitForLength(array, expectedLength) {
  while (array.length < expectedLength) await sleep(20);
}

describe("BillingService", () => {
  test("reads the status from the business", async () => {
    expect(await services.createBillingService(businessId).getStatus()).toBe("trialing");
  });

  test("refuses the status of another user's business", async () => {
    const otherBusiness = await createEmptyBusinessFixture();

    const statusPromise = services.createBillingService(otherBusiness.businessId).getStatus();

    await expect(statusPromise).rejects.toMatchObject({ reason: "billing_refused" });
  });

  test("opens the hosted page with the businessId", async () => {
    await services.createBillingService(businessId).startPlan();

    expect(new URL(openedUrls[0]).searchParams.get("businessId")).toBe(businessId);
  });

  test("reports the current status and then a change", async () => {
    const statuses = [];
    services.createBillingService(businessId).onStatusChange((status) => statuses.push(status));
    await waitForLength(statuses, 1);

    await services.billingControls.setStatus(businessId, "past_due");

    await waitForLength(statuses, 2);
    expect(statuses).toEqual(["trialing", "past_due"]);
  });
});

describe("PushService", () => {
  const sendNotification = (id) =>
    backend.services.pushService.send(userId, { id, kind: "review", title: id, body: "" });

  async function registerListener() {
    const messageIds = [];
    const pushService = services.createPushService(userId);
    pushService.onMessage(({ id }) => messageIds.push(id));
    await pushService.register();
    return messageIds;
  }

  test("delivers the first notification of an empty inbox", async () => {
    const messageIds = await registerListener();

    await sendNotification("first");

    await waitForLength(messageIds, 1);
    expect(messageIds).toEqual(["first"]);
  });

  test("skips notifications from before the registration", async () => {
    await sendNotification("before");
    const messageIds = await registerListener();

    await sendNotification("after");

    await waitForLength(messageIds, 1);
    expect(messageIds).toEqual(["after"]);
  });
});
