import { RECENT_REFERRAL_DAYS } from "../contracts/referrals.js";
import { processDueRecords } from "../core/dueRecords.js";
import { updateRecord } from "../core/records.js";
import { addDuration } from "../core/time.js";
import { updateTallies } from "./referrerTallies.js";

/** Scheduled job: takes answers out of the 90-day ranking. */
export function ageOutAnswers(services) {
  const cutoff = addDuration(services.clock.getNow(), { days: -RECENT_REFERRAL_DAYS });
  const query = services.firestore
    .collectionGroup("referralAnswers")
    .where("isRecent", "==", true)
    .where("answeredAt", "<=", cutoff)
    .orderBy("answeredAt");

  return processDueRecords(services, query, async (scope, answer) => {
    if (!answer.isRecent || answer.answeredAt > cutoff) return;
    const agedAnswer = updateRecord(scope, "referralAnswers", answer, { isRecent: false });
    await updateTallies(scope, { removedAnswers: [answer], addedAnswers: [agedAnswer] });
  });
}
