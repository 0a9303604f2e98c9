import { differenceBy, omit } from "es-toolkit";
import { getDocuments } from "../core/documents.js";
import { createRecord, deleteRecord, getCollection, updateRecord } from "../core/records.js";
import { buildReferrerFields, buildTextFields, getActivityDetails } from "./answerFields.js";
import { updateTallies } from "./referrerTallies.js";

function writeAnswers(scope, { removedAnswers, addedAnswers }) {
  for (const answer of removedAnswers) {
    const replacement = addedAnswers.find(({ id }) => id === answer.id);
    if (replacement) updateRecord(scope, "referralAnswers", answer, omit(replacement, ["id"]));
    else deleteRecord(scope, "referralAnswers", answer);
  }
  for (const answer of differenceBy(addedAnswers, removedAnswers, ({ id }) => id)) {
    createRecord(scope, "referralAnswers", answer);
  }
}

async function updateActivity(scope, { removedAnswers, addedAnswers }) {
  const collection = getCollection(scope, "activity");
  const references = removedAnswers.map(({ activityId }) => collection.doc(activityId));
  for (const activity of (await getDocuments(scope, references)).filter(Boolean)) {
    const answer = addedAnswers.find(({ activityId }) => activityId === activity.id);
    if (answer) {
      const changes = { refId: answer.id, ...getActivityDetails(answer) };
      updateRecord(scope, "activity", activity, changes);
    } else {
      deleteRecord(scope, "activity", activity);
    }
  }
}

/**
 * Replaces `removedAnswers` with `addedAnswers`, which are changed copies of some of them, and
 * updates the tallies and Home's activity. See `updateTallies` for `referrer` and the call limit.
 */
export async function replaceAnswers(scope, { removedAnswers, addedAnswers = [], referrer }) {
  const change = { removedAnswers, addedAnswers, referrer };
  writeAnswers(scope, change);
  await Promise.all([updateTallies(scope, change), updateActivity(scope, change)]);
}

/** Credits `answers` to the `referrer` customer, and drops one that becomes a self-referral. */
export function creditAnswers(scope, answers, referrer) {
  const addedAnswers = answers
    .filter(({ customerId }) => customerId !== referrer.id)
    .map((answer) => ({
      ...answer,
      ...buildReferrerFields(answer, referrer),
      // The text names the referrer, so it is their personal data.
      ...(referrer.erased && buildTextFields(scope, null)),
    }));
  return replaceAnswers(scope, { removedAnswers: answers, addedAnswers, referrer });
}

/** Credits `answers` to their own text again, and drops those that have no text. */
export function uncreditAnswers(scope, answers) {
  const addedAnswers = answers
    .filter(({ referrerText }) => referrerText !== null)
    .map((answer) => ({ ...answer, ...buildReferrerFields(answer, null) }));
  return replaceAnswers(scope, { removedAnswers: answers, addedAnswers });
}
