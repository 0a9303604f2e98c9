import { createDealFixture, DEAL_INPUT } from "../../support/deals.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock } = backend;

const DAY_MS = 86_400_000;

/** Returns a deal fixture with one pending redemption, and a function that confirms it. */
async function createPendingFixture(dealInput) {
  const fixture = await createDealFixture(backend, dealInput);
  const { redemptionId } = await fixture.addRedemption();
  return {
    ...fixture,
    redemptionId,
    confirm: (options) => fixture.owner.confirmRedemption({ redemptionId }, options),
    getRedemption: () => fixture.getRecord("redemptions", redemptionId),
  };
}

/** Gives a second pending redemption to a customer on file, into whom the first one is merged. */
async function mergeIntoSecondHolder({ owner, customer, contentId, ...fixture }) {
  const consumer = await fixture.createConsumer({
    displayName: customer.name,
    contact: customer.email,
  });
  const { redemptionId } = await consumer.requestRedemption({ contentId });
  const { customerId: sourceCustomerId } = await fixture.getRedemption();
  // Records of two different accounts cannot be merged, so the first one loses its account.
  await backend.services.firestore
    .doc(`businesses/${fixture.businessId}/customers/${sourceCustomerId}`)
    .update({ consumerUserId: null });
  await owner.mergeCustomers({ sourceCustomerId, targetCustomerId: customer.id });
  return redemptionId;
}

test("records who confirmed and counts the redemption", async () => {
  const { addMember, redemptionId, ...fixture } = await createPendingFixture();
  const member = await addMember({ permissionNames: ["confirmDeals"] });

  await member.confirmRedemption({ redemptionId });

  expect(await fixture.getRedemption()).toMatchObject({
    status: "confirmed",
    confirmedBy: member.userId,
    confirmedByName: "Luis Torres",
  });
  expect(await fixture.getDeal()).toMatchObject({ redeemedCount: 1 });
  expect(await fixture.getSummary()).toMatchObject({ pendingRedemptionCount: 0 });
});

test("adds the confirmation to Home's updates", async () => {
  const { confirm, listRecords, redemptionId } = await createPendingFixture();

  await confirm();

  expect(await listRecords("activity")).toMatchObject([
    {
      kind: "redemption",
      refId: redemptionId,
      customerName: "Priya Nair",
      contentTitle: DEAL_INPUT.title,
      confirmedByName: "Olivia Grant",
    },
  ]);
});

test("acceptance check 7: refuses a second confirmation against a limit of 1", async () => {
  const { owner, confirm, addRedemption } = await createPendingFixture({ redemptionLimit: 1 });
  const { redemptionId } = await addRedemption("Ben Carter");
  await confirm();

  await expect(owner.confirmRedemption({ redemptionId })).rejects.toMatchObject({
    message: "This deal’s limit of 1 has been reached.",
    details: { reason: "redemption_limit_reached" },
  });
});

test("confirms exactly one of 20 simultaneous redemptions against a limit of 1", async () => {
  const { owner, addRedemption, getDeal } = await createDealFixture(backend, {
    redemptionLimit: 1,
  });
  const redemptions = [];
  while (redemptions.length < 20) redemptions.push(await addRedemption());

  const outcomes = await Promise.all(
    redemptions.map(({ redemptionId }) =>
      owner.confirmRedemption({ redemptionId }).then(
        () => "confirmed",
        (error) => error.details?.reason ?? error.message,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual(["confirmed", ...Array(19).fill("redemption_limit_reached")]);
  expect(await getDeal()).toMatchObject({ redeemedCount: 1 });
}, 120_000);

test("confirms a refused redemption after the limit is raised", async () => {
  const fixture = await createPendingFixture({ redemptionLimit: 1 });
  const { owner, contentId } = fixture;
  await owner.confirmRedemption(await fixture.addRedemption("Ben Carter"));
  await owner.updateContent({ contentId, redemptionLimit: 2 });

  await fixture.confirm();

  expect(await fixture.getDeal()).toMatchObject({ redeemedCount: 2 });
});

test("refuses a deal that has not started", async () => {
  const { confirm } = await createPendingFixture({ startsAt: Date.now() + DAY_MS });

  await expect(confirm()).rejects.toMatchObject({ details: { reason: "deal_not_started" } });
});

test("refuses a deal that has ended before the scheduled job has run", async () => {
  const endsAt = Date.now() + DAY_MS;
  const { confirm } = await createPendingFixture({ endsAt });
  clock.setNow(endsAt);

  await expect(confirm()).rejects.toMatchObject({ details: { reason: "deal_ended" } });
});

test("refuses a deleted deal and says so", async () => {
  const { owner, confirm, contentId } = await createPendingFixture();
  await owner.deleteContent({ contentId });

  await expect(confirm()).rejects.toMatchObject({
    message: `The deal “${DEAL_INPUT.title}” was deleted.`,
    details: { reason: "deal_unavailable" },
  });
});

test("refuses to confirm the same redemption twice", async () => {
  const { confirm } = await createPendingFixture();
  await confirm();

  await expect(confirm()).rejects.toMatchObject({ details: { reason: "redemption_confirmed" } });
});

test("counts a retried confirmation once", async () => {
  const { confirm, getDeal } = await createPendingFixture();
  await confirm({ idempotencyKey: "retry" });

  await confirm({ idempotencyKey: "retry" });

  expect(await getDeal()).toMatchObject({ redeemedCount: 1 });
});

test("refuses a customer who redeemed the deal under a record that was merged", async () => {
  const fixture = await createPendingFixture();
  await fixture.confirm();
  const redemptionId = await mergeIntoSecondHolder(fixture);

  await expect(fixture.owner.confirmRedemption({ redemptionId })).rejects.toMatchObject({
    details: { reason: "already_redeemed" },
  });
});

test("keeps one saved deal when two records that saved it are merged", async () => {
  const fixture = await createPendingFixture();

  await mergeIntoSecondHolder(fixture);

  expect(await fixture.listRecords("dealSaves")).toHaveLength(1);
  expect((await fixture.getRecord("customers", fixture.customer.id)).savedDealCount).toBe(1);
});

test("issues and confirms a code while the subscription is canceled", async () => {
  const { owner, businessId, addRedemption, getDeal } = await createDealFixture(backend);
  await backend.setSubscriptionStatus(businessId, "canceled");

  await owner.confirmRedemption(await addRedemption());

  expect(await getDeal()).toMatchObject({ redeemedCount: 1 });
});

test("declines without using up the deal", async () => {
  const { owner, redemptionId, getRedemption, getDeal } = await createPendingFixture();

  await owner.declineRedemption({ redemptionId });

  expect(await getRedemption()).toMatchObject({ status: "declined", declineReason: "member" });
  expect(await getDeal()).toMatchObject({ redeemedCount: 0 });
});

test("refuses to decline a confirmed redemption", async () => {
  const { owner, redemptionId, confirm } = await createPendingFixture();
  await confirm();

  await expect(owner.declineRedemption({ redemptionId })).rejects.toMatchObject({
    details: { reason: "redemption_confirmed" },
  });
});
