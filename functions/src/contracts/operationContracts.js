import { customerFileContracts } from "./operations/customerFiles.js";
import { setupStepContracts } from "./operations/setupSteps.js";
import { problemReportContracts } from "./operations/problemReports.js";
import { accountContracts } from "./operations/accounts.js";
import { businessContracts } from "./operations/businesses.js";
import { contentContracts } from "./operations/content.js";
import { followerContracts } from "./operations/followers.js";
import { requestContracts } from "./operations/requests.js";
import { customerContracts } from "./operations/customers.js";
import { referralContracts } from "./operations/referrals.js";
import { consumerContracts } from "./operations/consumers.js";
import { leadContracts } from "./operations/leads.js";
import { redemptionContracts } from "./operations/redemptions.js";
import { reviewContracts } from "./operations/reviews.js";
import { teamContracts } from "./operations/team.js";
import { groupContracts } from "./operations/groups.js";
import { deletionContracts } from "./operations/deletion.js";

/**
 * Maps the name of every operation of `executeOperation` to its contract:
 * - `schema`: zod schema of the input.
 * - `access`: "signedIn", "member", "owner" or a permission name.
 * - `requiresSubscription`: true if an inactive subscription blocks the operation.
 * - `mode`: by default the handler runs in one transaction with the idempotency record. A "query"
 *   handler only reads. A "bulk" handler runs its own transactions, is safe to repeat and gets the
 *   long timeout. A "standalone" handler does the same within the default timeout.
 * - `getMode(input)`: replaces `mode` where the input decides how much work there is.
 */
export const operationContracts = {
  ...accountContracts,
  ...businessContracts,
  ...contentContracts,
  ...customerContracts,
  ...customerFileContracts,
  ...setupStepContracts,
  ...referralContracts,
  ...requestContracts,
  ...problemReportContracts,
  ...followerContracts,
  ...consumerContracts,
  ...leadContracts,
  ...redemptionContracts,
  ...reviewContracts,
  ...teamContracts,
  ...groupContracts,
  ...deletionContracts,
};

export function getOperationMode(operationName, input) {
  const { mode, getMode } = operationContracts[operationName];
  return getMode ? getMode(input) : mode;
}
