import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { createUnusedCode } from "sentby-functions/redemptions/issueRedemption.js";
import { createDealFixture, DEAL_INPUT } from "../../support/deals.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock } = backend;

const DAY_MS = 86_400_000;

describe("requestRedemption", () => {
  test("returns a code of six characters with no look-alike among them", async () => {
    const { addRedemption } = await createDealFixture(backend);

    const { code } = await addRedemption();

    expect(code).toMatch(/^[A-Z0-9]{6}$/);
    expect(code).not.toMatch(/[0O1IL5SBGZ]/);
  });

  test("creates a pending redemption", async () => {
    const { addRedemption, getRecord, getSummary, contentId } = await createDealFixture(backend);

    const { redemptionId, code } = await addRedemption();

    expect(await getRecord("redemptions", redemptionId)).toMatchObject({
      code,
      contentId,
      contentTitle: DEAL_INPUT.title,
      customerName: "Priya Nair",
      status: "pending",
    });
    expect(await getSummary()).toMatchObject({ pendingRedemptionCount: 1 });
  });

  test("also saves the deal", async () => {
    const { addRedemption, listRecords, contentId } = await createDealFixture(backend);

    await addRedemption();

    expect(await listRecords("dealSaves")).toMatchObject([{ contentId }]);
  });

  test("returns the same code when asked again", async () => {
    const { addRedemption, contentId } = await createDealFixture(backend);
    const { consumer, redemptionId, code } = await addRedemption();

    expect(await consumer.requestRedemption({ contentId })).toEqual({ redemptionId, code });
  });

  test("creates one redemption for two simultaneous first requests", async () => {
    const { createConsumer, listRecords, contentId } = await createDealFixture(backend);
    const consumer = await createConsumer();

    await Promise.all([1, 2].map(() => consumer.requestRedemption({ contentId })));

    expect(await listRecords("redemptions")).toHaveLength(1);
  });

  test("reserves nothing, so more codes than the limit can be pending", async () => {
    const { addRedemption, getSummary } = await createDealFixture(backend, { redemptionLimit: 1 });
    await addRedemption();

    await addRedemption("Ben Carter");

    expect(await getSummary()).toMatchObject({ pendingRedemptionCount: 2 });
  });

  test("gives a declined customer a new redemption", async () => {
    const { owner, addRedemption, contentId } = await createDealFixture(backend);
    const { consumer, redemptionId } = await addRedemption();
    await owner.declineRedemption({ redemptionId });

    const result = await consumer.requestRedemption({ contentId });

    expect(result.redemptionId).not.toBe(redemptionId);
  });

  test("refuses a customer who already redeemed the deal", async () => {
    const { owner, addRedemption, contentId } = await createDealFixture(backend);
    const { consumer, redemptionId } = await addRedemption();
    await owner.confirmRedemption({ redemptionId });

    await expect(consumer.requestRedemption({ contentId })).rejects.toMatchObject({
      details: { reason: "already_redeemed" },
    });
  });

  test("refuses a second redemption after the customer was erased", async () => {
    const { owner, addRedemption, getRecord, contentId } = await createDealFixture(backend);
    const { consumer, redemptionId } = await addRedemption();
    await owner.confirmRedemption({ redemptionId });
    const { customerId } = await getRecord("redemptions", redemptionId);
    await owner.eraseCustomer({ customerId });

    await expect(consumer.requestRedemption({ contentId })).rejects.toMatchObject({
      details: { reason: "already_redeemed" },
    });
  });

  test("refuses an ended deal and creates no customer", async () => {
    const endsAt = Date.now() + DAY_MS;
    const { addRedemption, listRecords } = await createDealFixture(backend, { endsAt });
    clock.setNow(endsAt);

    await expect(addRedemption()).rejects.toMatchObject({ details: { reason: "deal_ended" } });
    expect(await listRecords("customers")).toHaveLength(1);
  });

  test.each([
    ["a scheduled deal", { publishAt: Date.now() + DAY_MS }],
    ["a post", { type: "post" }],
  ])("refuses %s", async (_, dealInput) => {
    const { addRedemption } = await createDealFixture(backend, dealInput);

    await expect(addRedemption()).rejects.toMatchObject({
      details: { reason: "deal_unavailable" },
    });
  });
});

test("skips a code that a pending redemption has", async () => {
  const { addRedemption, businessId } = await createDealFixture(backend);
  const candidateCodes = [(await addRedemption()).code, "R4XW9C"];

  const code = await runBusinessTransaction(backend.services, businessId, (scope) =>
    createUnusedCode(scope, () => candidateCodes.shift()),
  );

  expect(code).toBe("R4XW9C");
});

describe("findRedemption", () => {
  test("finds a code typed in lower case with a space and a dash", async () => {
    const { owner, addRedemption } = await createDealFixture(backend);
    const { redemptionId, code } = await addRedemption();
    const typedCode = ` ${code.slice(0, 3)} - ${code.slice(3)}`.toLowerCase();

    const { redemption } = await owner.findRedemption({ code: typedCode });

    expect(redemption).toMatchObject({ id: redemptionId, customerName: "Priya Nair" });
  });

  test("reads B, G and Z as the digits that they resemble", async () => {
    const { owner, addRedemption, businessId } = await createDealFixture(backend);
    const { redemptionId } = await addRedemption();
    const path = `businesses/${businessId}/redemptions/${redemptionId}`;
    await backend.services.firestore.doc(path).update({ code: "H2P86T" });

    const { redemption } = await owner.findRedemption({ code: "hzpbgt" });

    expect(redemption.id).toBe(redemptionId);
  });

  test("does not find another business's code", async () => {
    const { code } = await (await createDealFixture(backend)).addRedemption();
    const { owner } = await backend.createEmptyBusinessFixture();

    await expect(owner.findRedemption({ code })).rejects.toMatchObject({
      details: { reason: "not_found" },
    });
  });

  test("refuses scanned text that is not a code", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();

    await expect(owner.findRedemption({ code: "https://example.com" })).rejects.toMatchObject({
      details: { reason: "invalid_input", fieldName: "code" },
    });
  });

  test.each([
    ["confirmRedemption", "redemption_confirmed"],
    ["declineRedemption", "redemption_declined"],
    ["deleteContent", "deal_unavailable"],
  ])("after %s, refuses the code with reason %s", async (operationName, reason) => {
    const { owner, addRedemption, contentId } = await createDealFixture(backend);
    const { redemptionId, code } = await addRedemption();
    await owner[operationName]({ redemptionId, contentId });

    await expect(owner.findRedemption({ code })).rejects.toMatchObject({ details: { reason } });
  });
});
