import { customerFileHandlers } from "./customerFiles/operations.js";
import { setupStepHandlers } from "./setupSteps/operations.js";
import { problemReportHandlers } from "./problemReports/operations.js";
import { accountHandlers } from "./accounts/operations.js";
import { businessHandlers } from "./businesses/operations.js";
import { contentHandlers } from "./content/operations.js";
import { followerHandlers } from "./followers/operations.js";
import { requestHandlers } from "./requests/operations.js";
import { customerHandlers } from "./customers/operations.js";
import { referralHandlers, referralPreloaders } from "./referrals/operations.js";
import { consumerHandlers, consumerPreloaders } from "./consumers/operations.js";
import { leadHandlers } from "./leads/operations.js";
import { redemptionHandlers } from "./redemptions/operations.js";
import { reviewHandlers } from "./reviews/operations.js";
import { teamHandlers, teamPreloaders } from "./team/operations.js";
import { groupHandlers } from "./groups/operations.js";
import { deletionHandlers } from "./deletion/operations.js";

/** Maps each name in `operationContracts` to its handler. */
export const operationHandlers = {
  ...accountHandlers,
  ...businessHandlers,
  ...contentHandlers,
  ...customerHandlers,
  ...customerFileHandlers,
  ...setupStepHandlers,
  ...referralHandlers,
  ...requestHandlers,
  ...problemReportHandlers,
  ...followerHandlers,
  ...consumerHandlers,
  ...leadHandlers,
  ...redemptionHandlers,
  ...reviewHandlers,
  ...teamHandlers,
  ...groupHandlers,
  ...deletionHandlers,
};

/**
 * Maps a name to a function that preloads records for its handler, in the pipeline's first round
 * trip. The `business` and `user` of its scope have only an `id`.
 */
export const operationPreloaders = {
  ...consumerPreloaders,
  ...referralPreloaders,
  ...teamPreloaders,
};
