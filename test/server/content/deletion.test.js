import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { createRecord } from "sentby-functions/core/records.js";
import { createRandomCode } from "sentby-functions/redemptions/issueRedemption.js";
import { interruptTransactions } from "../../support/server/interruptTransactions.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

async function createDealFixture() {
  const fixture = await backend.createBusinessFixture();
  const { owner, businessId, customer } = fixture;
  const { contentId } = await owner.createContent({ type: "deal", title: "$25 off" });

  function addRedemptions(redemptionCount, fields) {
    return runBusinessTransaction(backend.services, businessId, (scope) => {
      for (let index = 0; index < redemptionCount; index += 1) {
        const redemption = { contentId, contentTitle: "$25 off", customerId: customer.id };
        createRecord(scope, "redemptions", {
          ...redemption,
          code: createRandomCode(),
          contactKeys: [],
          ...fields,
        });
      }
    });
  }
  return { ...fixture, contentId, addRedemptions };
}

test("keeps a deleted deal's confirmed redemptions readable", async () => {
  const { owner, contentId, addRedemptions, listRecords } = await createDealFixture();
  await addRedemptions(1, { status: "confirmed" });

  await owner.deleteContent({ contentId });

  expect(await listRecords("content")).toEqual([]);
  expect(await listRecords("redemptions")).toMatchObject([
    { status: "confirmed", contentTitle: "$25 off" },
  ]);
});

test("declines more pending redemptions than one chunk holds", async () => {
  const { owner, contentId, addRedemptions, getSummary, listRecords } = await createDealFixture();
  await addRedemptions(101, { status: "pending" });

  await owner.deleteContent({ contentId });

  const statuses = (await listRecords("redemptions")).map(({ status }) => status);
  expect(statuses).toEqual(Array(101).fill("declined"));
  expect(await getSummary()).toMatchObject({ pendingRedemptionCount: 0 });
});

test("leaves another deal's redemption pending", async () => {
  const { owner, contentId, addRedemptions, getSummary } = await createDealFixture();
  await addRedemptions(1, { status: "pending", contentId: "other-deal" });

  await owner.deleteContent({ contentId });

  expect(await getSummary()).toMatchObject({ pendingRedemptionCount: 1 });
});

test("declines the remaining redemptions in the scheduled job after an interruption", async () => {
  const { owner, contentId, addRedemptions, getSummary } = await createDealFixture();
  await addRedemptions(101, { status: "pending" });
  await interruptTransactions(backend.services, 1, () => owner.deleteContent({ contentId }));
  const interruptedCount = (await getSummary()).pendingRedemptionCount;
  backend.clock.advance({ minutes: 6 });

  await backend.runScheduledJobs();

  expect([interruptedCount, (await getSummary()).pendingRedemptionCount]).toEqual([1, 0]);
});

test("uncounts an item once when its deletion is repeated", async () => {
  const { owner, contentId, getSummary } = await createDealFixture();
  await owner.deleteContent({ contentId });

  await owner.deleteContent({ contentId });

  expect((await getSummary()).contentCounts).toEqual({ live: 0 });
});

test("deletes an item without an active subscription", async () => {
  const { owner, businessId, contentId, listRecords } = await createDealFixture();
  await backend.setSubscriptionStatus(businessId, "canceled");

  await owner.deleteContent({ contentId });

  expect(await listRecords("content")).toEqual([]);
});
