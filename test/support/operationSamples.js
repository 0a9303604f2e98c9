import { accountSamples } from "./samples/accounts.js";
import { businessSamples } from "./samples/businesses.js";
import { contentSamples } from "./samples/content.js";
import { customerSamples } from "./samples/customers.js";
import { dealSamples } from "./samples/deals.js";
import { groupSamples } from "./samples/groups.js";
import { reviewSamples } from "./samples/reviews.js";
import { teamSamples } from "./samples/team.js";

/**
 * Maps the name of every operation to `async prepare(fixture)`, which returns `{ client, input }`
 * such that `client[operationName](input)` succeeds once. `client` adds its own `businessId` to
 * `input`. `fixture` is a result of `createEmptyBusinessFixture` with an active subscription and
 * recording senders. Each call creates fresh records, so one fixture serves any number of calls.
 */
export const operationSamples = {
  ...accountSamples,
  ...businessSamples,
  ...contentSamples,
  ...customerSamples,
  ...dealSamples,
  ...groupSamples,
  ...reviewSamples,
  ...teamSamples,
};
