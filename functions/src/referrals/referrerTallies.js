import { compact, differenceBy, maxBy, sumBy } from "es-toolkit";
import { queryDocuments } from "../core/documents.js";
import {
  createRecord,
  deleteRecord,
  findRecord,
  getCollection,
  updateRecord,
} from "../core/records.js";

// A tally is a `referrers` record. It counts the answers whose `referrerKey` is its id, so that a
// ranking is one ordered query.

const getId = ({ id }) => id;

/** Returns the fields that a tally copies from the referring customer. */
function buildTallyIdentity(referrer) {
  return {
    referrerCustomerId: referrer.id,
    referrerName: referrer.name,
    isErased: referrer.erased,
    lastThankedAt: referrer.lastThankedAt ?? null,
  };
}

function buildEmptyTally(answer, referrer) {
  const identity = answer.referrerCustomerId
    ? buildTallyIdentity(referrer)
    : buildTallyIdentity({ id: null, name: answer.referrerText, erased: false });
  return { id: answer.referrerKey, ...identity, allTimeCount: 0, recentCount: 0 };
}

function countRecentAnswers(answers) {
  return sumBy(answers, ({ isRecent }) => Number(isRecent));
}

/** Returns the newest answer with `referrerKey` that is not one of `leavingAnswers`, if any. */
async function findNewestRemainingAnswer(scope, referrerKey, leavingAnswers) {
  const query = getCollection(scope, "referralAnswers")
    .where("referrerKey", "==", referrerKey)
    .orderBy("answeredAt", "desc")
    .limit(leavingAnswers.length + 1);
  return differenceBy(await queryDocuments(scope, query), leavingAnswers, getId)[0];
}

async function updateTally(scope, referrerKey, { removedAnswers, addedAnswers, referrer }) {
  const leavingAnswers = differenceBy(removedAnswers, addedAnswers, getId);
  const hasLeavingAnswers = leavingAnswers.length > 0;
  const [storedTally, remainingAnswer] = await Promise.all([
    findRecord(scope, "referrers", referrerKey),
    hasLeavingAnswers ? findNewestRemainingAnswer(scope, referrerKey, leavingAnswers) : null,
  ]);
  const tally = storedTally ?? buildEmptyTally(addedAnswers[0], referrer);
  const allTimeCount = tally.allTimeCount + addedAnswers.length - removedAnswers.length;
  if (allTimeCount === 0) {
    deleteRecord(scope, "referrers", tally);
    return;
  }
  const answerTimes = [
    hasLeavingAnswers ? remainingAnswer?.answeredAt : tally.lastAnsweredAt,
    ...addedAnswers.map(({ answeredAt }) => answeredAt),
  ];
  const counts = {
    allTimeCount,
    recentCount:
      tally.recentCount + countRecentAnswers(addedAnswers) - countRecentAnswers(removedAnswers),
    lastAnsweredAt: maxBy(compact(answerTimes), Number),
  };
  if (storedTally) updateRecord(scope, "referrers", tally, counts);
  else createRecord(scope, "referrers", { ...tally, ...counts });
}

/**
 * Uncounts `removedAnswers` and counts `addedAnswers`; a changed answer is in both. `referrer` is
 * the customer whom added answers newly name. Call it once per transaction, since a second call
 * would not see the first one's writes.
 */
export async function updateTallies(scope, { removedAnswers = [], addedAnswers = [], referrer }) {
  const referrerKeys = new Set(
    [...removedAnswers, ...addedAnswers].map(({ referrerKey }) => referrerKey),
  );
  await Promise.all(
    [...referrerKeys].map((referrerKey) => {
      const hasKey = (answer) => answer.referrerKey === referrerKey;
      return updateTally(scope, referrerKey, {
        removedAnswers: removedAnswers.filter(hasKey),
        addedAnswers: addedAnswers.filter(hasKey),
        referrer,
      });
    }),
  );
}

/** Copies the name, erasure and last thanks of the `referrer` customer to their tally, if any. */
export async function updateTallyIdentity(scope, referrer) {
  const tally = await findRecord(scope, "referrers", referrer.id);
  if (tally) updateRecord(scope, "referrers", tally, buildTallyIdentity(referrer));
}
