import { jest } from "@jest/globals";
import { without } from "es-toolkit";
import fc from "fast-check";
import { logger } from "firebase-functions";
import { isRefusal } from "sentby-functions/core/refusals.js";
import { observeWrites } from "../../support/server/observeWrites.js";
import { readStoredIndex, readRebuiltIndex } from "../../support/server/recordIndex.js";
import { recountTotals } from "../../support/server/recountTotals.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { createActions, PEOPLE } from "./randomActions.js";

const backend = setUpBackend();

const SEED = 20_270_111;
const MIN_ROUND_COUNT = 3;
const MAX_ROUND_COUNT = 8;
const ACTION_COUNT_PER_ROUND = 100;
// Recent records are the ones that are most likely still open to an action.
const RECENT_RECORD_COUNT = 5;

/** Returns the choice functions of `createActions`, and `addPaths` to register written documents. */
function createChooser(fixture) {
  const randomIntegers = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 20_000 });
  const chooseValue = (values) => values[randomIntegers.pop() % values.length];
  // Generated ids differ between runs, so records are chosen by their order of creation.
  const recordPaths = new Set();

  return {
    chooseValue,
    addPaths: (paths) => paths.forEach((path) => recordPaths.add(path)),
    chooseId(collectionName) {
      const prefix = `businesses/${fixture.businessId}/${collectionName}/`;
      const paths = [...recordPaths].filter((path) => path.startsWith(prefix));
      return chooseValue([`${prefix}missing`, ...paths].slice(-RECENT_RECORD_COUNT)).slice(
        prefix.length,
      );
    },
    async chooseConsumer() {
      const { name: displayName, email: contact } = chooseValue(PEOPLE);
      return (await backend.createUser({ displayName, contact })).withBusiness(fixture.businessId);
    },
  };
}

test("the totals and the record index equal a recount after a random mix of actions", async () => {
  jest.spyOn(logger, "warn").mockReturnValue();
  backend.clock.setNow("2027-01-31T18:00:00Z");
  const fixture = await backend.createEmptyBusinessFixture();
  const chooser = createChooser(fixture);
  const actions = createActions(backend, fixture, chooser);
  const actionNames = Object.keys(actions);
  const ineffectiveActionNames = new Set(without(actionNames, "advanceClock"));

  /** Favors the actions that have changed nothing yet, so that the mix exercises every one. */
  function chooseActionName() {
    const isFavored = ineffectiveActionNames.size > 0 && chooser.chooseValue([true, false, false]);
    return chooser.chooseValue(isFavored ? [...ineffectiveActionNames] : actionNames);
  }

  async function runAction(actionName) {
    const { error, writtenPaths } = await observeWrites(actions[actionName]);
    if (error && !isRefusal(error))
      throw new Error(`actionName=${actionName} failed`, { cause: error });
    const businessPaths = writtenPaths.filter((path) => path.startsWith("businesses/"));
    if (businessPaths.length > 0) ineffectiveActionNames.delete(actionName);
    chooser.addPaths(businessPaths);
  }

  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    if (round >= MIN_ROUND_COUNT && ineffectiveActionNames.size === 0) break;
    for (let index = 0; index < ACTION_COUNT_PER_ROUND; index += 1) {
      backend.clock.advance({ minutes: 1 });
      await runAction(chooseActionName());
    }
    // Long enough for the scheduled jobs to take over interrupted work.
    backend.clock.advance({ minutes: 15 });
    await backend.runScheduledJobs();

    const { storedTotals, recountedTotals } = await recountTotals(fixture);
    expect(storedTotals).toEqual(recountedTotals);
    expect(await readStoredIndex(fixture)).toEqual(await readRebuiltIndex(fixture));
  }
  expect([...ineffectiveActionNames]).toEqual([]);
});
