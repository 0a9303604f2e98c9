import { needsThanks } from "sentby-functions/contracts/referrals.js";
import { createReferralFixture } from "../../support/server/referralFixtures.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock } = backend;

const BEN = { name: "Ben Cárter", phone: "503-555-0131", email: "ben@example.com" };

describe("recording an answer", () => {
  test("counts an answer in both rankings and the totals at once", async () => {
    const { addCustomer, addAnswer, getRanking, getSummary } = await createReferralFixture(backend);

    await addAnswer(await addCustomer(BEN));

    expect(await getRanking("allTimeCount")).toEqual([[BEN.name, 1]]);
    expect(await getRanking("recentCount")).toEqual([[BEN.name, 1]]);
    expect(await getSummary()).toMatchObject({ referralCount: 1, recentReferralCount: 1 });
  });

  test("rejects a second answer and leaves the count unchanged", async () => {
    const { owner, addAnswer, getRanking } = await createReferralFixture(backend);
    const customer = await addAnswer("Google");

    const resultPromise = owner.addReferralAnswer({
      customerId: customer.id,
      referrerText: "Yelp",
    });

    await expect(resultPromise).rejects.toMatchObject({
      details: { reason: "referral_already_answered" },
    });
    expect(await getRanking()).toEqual([["Google", 1]]);
  });

  test("stores one of two simultaneous answers of a customer", async () => {
    const { owner, addCustomer, getRanking } = await createReferralFixture(backend);
    const { id: customerId } = await addCustomer(BEN);
    const addAnswer = () => owner.addReferralAnswer({ customerId, referrerText: "Google" });

    await Promise.allSettled([addAnswer(), addAnswer()]);

    expect(await getRanking()).toEqual([["Google", 1]]);
  });

  test("rejects a self-referral", async () => {
    const { owner, addCustomer } = await createReferralFixture(backend);
    const { id } = await addCustomer(BEN);

    const resultPromise = owner.addReferralAnswer({ customerId: id, referrerCustomerId: id });

    await expect(resultPromise).rejects.toMatchObject({ details: { reason: "self_referral" } });
  });

  test("rejects a blank answer", async () => {
    const { owner, addCustomer } = await createReferralFixture(backend);
    const { id } = await addCustomer(BEN);

    const resultPromise = owner.addReferralAnswer({ customerId: id, referrerText: " \u200B" });

    await expect(resultPromise).rejects.toMatchObject({ details: { fieldName: "referrerText" } });
  });

  test("rejects a referrer from another business", async () => {
    const { addAnswer } = await createReferralFixture(backend);
    const { customer: otherCustomer } = await backend.createBusinessFixture();

    const resultPromise = addAnswer(otherCustomer);

    await expect(resultPromise).rejects.toMatchObject({ details: { reason: "not_found" } });
  });

  test.each([" ben  CARTER ", "(503) 555-0131", "Ben@Example.com"])(
    "links the text %j to the one customer whom it spells out",
    async (text) => {
      const { addCustomer, addAnswer, getRecord } = await createReferralFixture(backend);
      const ben = await addCustomer(BEN);

      const customer = await addAnswer(text);

      const answer = await getRecord("referralAnswers", customer.id);
      expect(answer).toMatchObject({ referrerCustomerId: ben.id, referrerName: BEN.name });
    },
  );

  test.each([
    ["a first name only", "Ben", [BEN], undefined],
    ["a name that two customers have", BEN.name, [BEN, { name: BEN.name }], undefined],
    ["the customer's own name", BEN.name, [], BEN],
    ["only an emoji", "🙂", [{ name: "🎉" }], undefined],
  ])("keeps %s as text", async (_, text, otherCustomers, customerInput) => {
    const { addCustomer, addAnswer, getRecord } = await createReferralFixture(backend);
    for (const input of otherCustomers) await addCustomer(input);

    const customer = await addAnswer(text, customerInput);

    const answer = await getRecord("referralAnswers", customer.id);
    expect(answer).toMatchObject({ referrerCustomerId: null, referrerText: text });
  });
});

describe("rankings", () => {
  test("groups free text by its lower-cased, trimmed form", async () => {
    const { addAnswer, getRanking } = await createReferralFixture(backend);

    for (const text of ["Hardware store", " HARDWARE STORE ", "a/b.__x__"]) await addAnswer(text);

    expect(await getRanking()).toEqual([
      ["Hardware store", 2],
      ["a/b.__x__", 1],
    ]);
  });

  test("breaks a tie by the most recent answer", async () => {
    const { addAnswer, getRanking } = await createReferralFixture(backend);

    for (const text of ["Yelp", "Google", "Google", "Yelp"]) await addAnswer(text);

    expect(await getRanking()).toEqual([
      ["Yelp", 2],
      ["Google", 2],
    ]);
  });

  test.each([
    [89, [["Google", 1]]],
    [90, []],
  ])("after %i days the 90-day ranking is %j", async (dayCount, expectedRanking) => {
    const { addAnswer, getRanking } = await createReferralFixture(backend);
    await addAnswer("Google");
    clock.advance({ days: dayCount });

    await backend.runScheduledJobs();

    expect(await getRanking("recentCount")).toEqual(expectedRanking);
    expect(await getRanking("allTimeCount")).toEqual([["Google", 1]]);
  });

  test("ages an answer out once when scheduled runs overlap", async () => {
    const { addAnswer, getRanking, getSummary } = await createReferralFixture(backend);
    await addAnswer("Google");
    clock.advance({ days: 91 });
    await addAnswer("Google");

    await Promise.all([backend.runScheduledJobs(), backend.runScheduledJobs()]);

    expect(await getRanking("recentCount")).toEqual([["Google", 1]]);
    expect(await getSummary()).toMatchObject({ referralCount: 2, recentReferralCount: 1 });
  });
});

describe("thank-you notes", () => {
  async function createThankedFixture() {
    const fixture = await createReferralFixture(backend);
    const ben = await fixture.addCustomer(BEN);
    await fixture.addAnswer(ben);
    await fixture.owner.addThankYouNote({ customerId: ben.id, text: "Thanks!", channel: "sms" });
    return { ...fixture, ben };
  }

  test("stores a note with its author and date", async () => {
    const { listRecords, ben } = await createThankedFixture();

    expect(await listRecords("thankYouNotes")).toMatchObject([
      {
        customerId: ben.id,
        text: "Thanks!",
        authorName: "Olivia Grant",
        createdAt: expect.any(Date),
      },
    ]);
  });

  test("a note clears the referrer's mark", async () => {
    const { getRecord, ben } = await createThankedFixture();

    expect(needsThanks(await getRecord("referrers", ben.id))).toBe(false);
  });

  test("a referral after the note marks the referrer again", async () => {
    const { addAnswer, getRecord, ben } = await createThankedFixture();

    await addAnswer(ben);

    expect(needsThanks(await getRecord("referrers", ben.id))).toBe(true);
  });
});
