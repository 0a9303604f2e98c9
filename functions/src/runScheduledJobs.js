import { waitForAll } from "./core/waitForAll.js";
import { endDueContent, publishDueContent } from "./content/jobs.js";
import { resumeFanOutJobs } from "./followers/notifyFollowers.js";
import { resumeCustomerRewrites } from "./customers/rewriteCustomerCopies.js";
import { ageOutAnswers } from "./referrals/ageOutAnswers.js";
import { settleDueRequests } from "./requests/jobs.js";
import { resumeNotificationJobs } from "./reviews/notificationJobs.js";
import { expireInvitations, failUnsentInvitations } from "./team/jobs.js";
import { finishPurges } from "./deletion/purges.js";

/** Each job takes `services`, claims its work in transactions and is safe to run concurrently. */
const jobs = [
  expireInvitations,
  failUnsentInvitations,
  finishPurges,
  settleDueRequests,
  ageOutAnswers,
  resumeCustomerRewrites,
  publishDueContent,
  endDueContent,
  resumeFanOutJobs,
  resumeNotificationJobs,
];

/** Runs every job, also when one fails, and then throws the failures. */
export async function runScheduledJobs(services) {
  await waitForAll(
    jobs.map((runJob) => runJob(services)),
    "scheduled jobs",
  );
}
