import { groupBy, maxBy, sortBy } from "es-toolkit";
import fc from "fast-check";
import { isRefusal } from "sentby-functions/core/refusals.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock } = backend;

const NINETY_DAYS_MS = 90 * 24 * 60 * 60 * 1000;
const NAMES = [
  "Ana Ruiz",
  "Ben Carter",
  "Cy Park",
  "Di Wu",
  "Ed Fox",
  "Flo Kim",
  "Gus Lee",
  "Hal Ito",
];
const TEXTS = ["Google", " GOOGLE ", "my neighbor ben", "My Neighbor Ben", "ben carter"];

// A step picks its customers by index from those that are valid for it when it runs.
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...["answerText", "answerText", "answerText", "answerCustomer", "answerCustomer"],
    ...["match", "match", "unmatch", "unmatch", "merge", "erase", "advanceClock", "advanceClock"],
  ),
  firstIndex: fc.nat(99),
  secondIndex: fc.nat(99),
  text: fc.constantFrom(...TEXTS),
  includeSameText: fc.boolean(),
  dayCount: fc.constantFrom(1, 45, 89, 91),
});

/** Returns the promise of the step's operation, or undefined if it has nothing to act on. */
function startStep(owner, { customers, answers }, step) {
  const { text, includeSameText, dayCount } = step;
  const pickFirst = (items) => items[step.firstIndex % items.length];
  const hasNoAnswer = ({ id }) => !answers.some(({ customerId }) => customerId === id);
  const first = pickFirst(customers);
  const second = customers[step.secondIndex % customers.length];
  const newcomer = pickFirst(customers.filter(hasNoAnswer));
  const answer = pickFirst(answers);
  const matchedAnswer = pickFirst(answers.filter(({ referrerCustomerId }) => referrerCustomerId));

  const startersByType = {
    answerText: () =>
      newcomer && owner.addReferralAnswer({ customerId: newcomer.id, referrerText: text }),
    answerCustomer: () =>
      newcomer &&
      owner.addReferralAnswer({ customerId: newcomer.id, referrerCustomerId: second.id }),
    match: () =>
      answer &&
      second &&
      owner.matchReferralAnswer({ ...answer, referrerCustomerId: second.id, includeSameText }),
    unmatch: () =>
      matchedAnswer && owner.unmatchReferralAnswer({ ...matchedAnswer, includeSameText }),
    merge: () =>
      first && owner.mergeCustomers({ sourceCustomerId: first.id, targetCustomerId: second.id }),
    erase: () => first && owner.eraseCustomer({ customerId: first.id }),
    advanceClock: () =>
      Promise.resolve(clock.advance({ days: dayCount })).then(backend.runScheduledJobs),
  };
  return startersByType[step.type]();
}

async function runStep({ owner, listRecords }, step) {
  const [customers, answers] = await Promise.all([
    listRecords("customers"),
    listRecords("referralAnswers"),
  ]);
  // Ids are random, so sorting by other fields keeps a seed's run reproducible.
  const state = {
    customers: sortBy(customers, ["name"]).filter(({ erased }) => !erased),
    answers: sortBy(answers, ["answeredAt"]),
  };
  clock.advance({ minutes: 1 });
  try {
    await startStep(owner, state, step);
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
}

/** Applies the spec's grouping to the answers' own fields, without any stored key or flag. */
function recountTallies(answers, now) {
  const groups = groupBy(
    answers,
    ({ referrerCustomerId, referrerText }) =>
      referrerCustomerId ?? referrerText.trim().toLowerCase(),
  );
  return Object.entries(groups).map(([referrer, group]) => ({
    referrer,
    allTimeCount: group.length,
    recentCount: group.filter(({ answeredAt }) => now - answeredAt < NINETY_DAYS_MS).length,
    lastAnsweredAt: maxBy(group, ({ answeredAt }) => answeredAt.getTime()).answeredAt,
  }));
}

function describeTally({ referrerCustomerId, referrerName, ...tally }) {
  const { allTimeCount, recentCount, lastAnsweredAt } = tally;
  const referrer = referrerCustomerId ?? referrerName.toLowerCase();
  return { referrer, allTimeCount, recentCount, lastAnsweredAt };
}

async function checkSequence(steps) {
  clock.reset();
  const fixture = await backend.createEmptyBusinessFixture();
  for (const name of NAMES) await fixture.owner.createCustomer({ name });
  for (const step of steps) await runStep(fixture, step);
  await backend.runScheduledJobs();

  const answers = await fixture.listRecords("referralAnswers");
  const storedTallies = (await fixture.listRecords("referrers")).map(describeTally);
  const expectedTallies = recountTallies(answers, clock.getNow());
  expect(sortBy(storedTallies, ["referrer"])).toEqual(sortBy(expectedTallies, ["referrer"]));
  expect(answers.filter((answer) => answer.referrerCustomerId === answer.customerId)).toEqual([]);

  const { referralCount = 0, recentReferralCount = 0 } = await fixture.getSummary();
  const recentAnswers = answers.filter(
    ({ answeredAt }) => clock.getNow() - answeredAt < NINETY_DAYS_MS,
  );
  expect([referralCount, recentReferralCount]).toEqual([answers.length, recentAnswers.length]);
}

test("stored rankings equal a recount after any sequence of changes", async () => {
  const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 12, maxLength: 20, size: "max" });

  await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), {
    seed: 20270111,
    numRuns: 16,
    endOnFailure: true,
  });
});
