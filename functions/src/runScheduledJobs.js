import { endDueContent, publishDueContent } from "./content/jobs.js";
import { resumeFanOutJobs } from "./followers/notifyFollowers.js";
import { resumeCustomerRewrites } from "./customers/rewriteCustomerCopies.js";
import { ageOutAnswers } from "./referrals/ageOutAnswers.js";
import { settleDueRequests } from "./requests/jobs.js";
import { expireInvitations, failUnsentInvitations } from "./team/jobs.js";

/** Each job takes `services`, claims its work in transactions and is safe to run concurrently. */
const jobs = [
  expireInvitations,
  failUnsentInvitations,
  settleDueRequests,
  ageOutAnswers,
  resumeCustomerRewrites,
  publishDueContent,
  endDueContent,
  resumeFanOutJobs,
];

/** Runs every job, also when one fails, and then throws the failures. */
export async function runScheduledJobs(services) {
  const results = await Promise.allSettled(jobs.map((runJob) => runJob(services)));
  const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${jobs.length} scheduled jobs failed`);
  }
}
