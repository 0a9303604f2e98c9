import { createDevBackend } from "../backend/createDevBackend.js";
import { seedBusinesses } from "./businesses.js";
import { seedCustomers } from "./customers.js";
import { createDemoContext } from "./demoContext.js";
import { seedContent } from "./content.js";
import { seedRedemptions } from "./redemptions.js";
import { seedReferrals } from "./referrals.js";
import { seedRequests } from "./requests.js";
import { seedReviews } from "./reviews.js";
import { seedTeam } from "./team.js";
import { seedGroups } from "./groups.js";
import { seedProfile } from "./profile.js";

// Steps run in order and write through the real operations, so every total is consistent.
const steps = [
  seedBusinesses,
  seedTeam,
  seedCustomers,
  seedReviews,
  seedReferrals,
  seedRequests,
  seedContent,
  seedRedemptions,
  seedGroups,
  seedProfile,
];

// `node dev/seed/index.js seedContent` runs only the named steps on a running backend.
const stepNames = process.argv.slice(2);
const selectedSteps = steps.filter(
  ({ name }) => stepNames.length === 0 || stepNames.includes(name),
);

const backend = createDevBackend();
const context = createDemoContext(backend);
for (const runStep of selectedSteps) {
  await runStep(context);
  backend.clock.reset();
}
await backend.runScheduledJobs();
await backend.close();
