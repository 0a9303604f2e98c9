import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { createCustomerRecord } from "sentby-functions/customers/customerRecords.js";
import { recordReferralAnswer } from "sentby-functions/referrals/recordReferralAnswer.js";
import { createReferralFixture } from "../../support/server/referralFixtures.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

const TEXT = "my neighbor ben";

/** Two customers typed TEXT. `match` is the input that matches the later one to Ben Carter. */
async function createMatchFixture() {
  const fixture = await createReferralFixture(backend);
  const ben = await fixture.addCustomer({ name: "Ben Carter" });
  const earlierCustomer = await fixture.addAnswer(TEXT);
  const laterCustomer = await fixture.addAnswer("My Neighbor Ben");
  const match = { customerId: laterCustomer.id, referrerCustomerId: ben.id };
  return { ...fixture, ben, earlierCustomer, match };
}

test("moves one matched answer from its text to the customer", async () => {
  const { owner, match, getRanking } = await createMatchFixture();

  await owner.matchReferralAnswer(match);

  expect(await getRanking("recentCount")).toEqual([
    ["Ben Carter", 1],
    [TEXT, 1],
  ]);
});

test("dates a tally by the newest answer that remains in it", async () => {
  const { owner, match, earlierCustomer, getRecord } = await createMatchFixture();

  await owner.matchReferralAnswer(match);

  const { textKey, answeredAt } = await getRecord("referralAnswers", earlierCustomer.id);
  expect(await getRecord("referrers", textKey)).toMatchObject({ lastAnsweredAt: answeredAt });
});

test("matches all answers with the same text", async () => {
  const { owner, match, getRanking } = await createMatchFixture();

  const result = await owner.matchReferralAnswer({ ...match, includeSameText: true });

  expect(result).toEqual({ answerCount: 2 });
  expect(await getRanking()).toEqual([["Ben Carter", 2]]);
});

test("matches more answers with the same text than fit one transaction", async () => {
  const { owner, businessId, ben, match, getRanking } = await createMatchFixture();
  for (let index = 0; index < 100; index += 1) {
    await runBusinessTransaction(backend.services, businessId, (scope) => {
      const customer = createCustomerRecord(scope, { name: `Neighbor ${index}` });
      return recordReferralAnswer(scope, { customer, referrerText: TEXT });
    });
  }

  await owner.matchReferralAnswer({ ...match, includeSameText: true });

  expect(await getRanking()).toEqual([[ben.name, 102]]);
});

test("skips the referrer's own answer when matching all", async () => {
  const { owner, ben, match, getRecord } = await createMatchFixture();
  await owner.addReferralAnswer({ customerId: ben.id, referrerText: TEXT });

  await owner.matchReferralAnswer({ ...match, includeSameText: true });

  expect(await getRecord("referralAnswers", ben.id)).toMatchObject({ referrerCustomerId: null });
});

test("rejects matching an answer to its own customer", async () => {
  const { owner, match } = await createMatchFixture();

  const resultPromise = owner.matchReferralAnswer({
    ...match,
    referrerCustomerId: match.customerId,
  });

  await expect(resultPromise).rejects.toMatchObject({ details: { reason: "self_referral" } });
});

test("counts a repeated match once", async () => {
  const { owner, ben, match, getRecord } = await createMatchFixture();
  await owner.matchReferralAnswer(match);

  await owner.matchReferralAnswer(match);

  expect(await getRecord("referrers", ben.id)).toMatchObject({ allTimeCount: 1, recentCount: 1 });
});

test("shows a match in Home's activity", async () => {
  const { owner, match, listRecords } = await createMatchFixture();

  await owner.matchReferralAnswer(match);

  expect(await listRecords("activity")).toContainEqual(
    expect.objectContaining({ ...match, referrerName: "Ben Carter" }),
  );
});

test("returns an undone match to its text", async () => {
  const { owner, match, getRanking } = await createMatchFixture();
  await owner.matchReferralAnswer(match);

  await owner.unmatchReferralAnswer(match);

  expect(await getRanking()).toEqual([[TEXT, 2]]);
});

test("undoes all matches of a text and keeps the referrer's other answers", async () => {
  const { owner, ben, match, addAnswer, getRecord } = await createMatchFixture();
  await addAnswer(ben);
  await owner.matchReferralAnswer({ ...match, includeSameText: true });

  const result = await owner.unmatchReferralAnswer({ ...match, includeSameText: true });

  expect(result).toEqual({ answerCount: 2 });
  expect(await getRecord("referrers", ben.id)).toMatchObject({ allTimeCount: 1 });
});

test("removes an undone answer that has no text, with its totals and activity", async () => {
  const { owner, addCustomer, addAnswer, listRecords, getSummary } =
    await createReferralFixture(backend);
  const ben = await addCustomer({ name: "Ben Carter" });
  const customer = await addAnswer(ben);

  await owner.unmatchReferralAnswer({ customerId: customer.id, referrerCustomerId: ben.id });

  expect(await listRecords("referrers")).toEqual([]);
  expect(await listRecords("activity")).toEqual([]);
  expect(await getSummary()).toMatchObject({ referralCount: 0, recentReferralCount: 0 });
});

test("does not undo a match that has since changed to someone else", async () => {
  const { owner, match, addCustomer } = await createMatchFixture();
  const otherBen = await addCustomer({ name: "Ben Ito" });
  await owner.matchReferralAnswer({ ...match, referrerCustomerId: otherBen.id });

  const result = await owner.unmatchReferralAnswer(match);

  expect(result).toEqual({ answerCount: 0 });
});
