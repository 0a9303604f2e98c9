import { pick } from "es-toolkit";
import { createNotFoundRefusal } from "../core/refusals.js";
import { confirmRedemption, declineRedemption, requirePendingStatus } from "./decisions.js";
import { findNewestRedemptionByCode } from "./redemptionQueries.js";

const RESULT_FIELD_NAMES = [
  "id",
  "code",
  "contentId",
  "contentTitle",
  "customerId",
  "customerName",
];

async function findRedemption(scope) {
  const redemption = await findNewestRedemptionByCode(scope, scope.input.code);
  if (!redemption) throw createNotFoundRefusal("No customer has that code. Check it again.");
  requirePendingStatus(scope, redemption);
  return { redemption: pick(redemption, RESULT_FIELD_NAMES) };
}

export const redemptionHandlers = { findRedemption, confirmRedemption, declineRedemption };
