import { findDealBlocker } from "../content/contentRules.js";
import { createRefusal } from "../core/refusals.js";

// `deal` is a content record, or null after its deletion.

export function findRedemptionBlocker({ business, now }, deal) {
  return findDealBlocker(deal, { now, timeZone: business.timeZone });
}

/** A customer may save a deal and get its code before it starts. */
export function findObtainingBlocker(scope, deal) {
  const blocker = findRedemptionBlocker(scope, deal);
  return blocker?.reason === "deal_not_started" ? null : blocker;
}

function throwBlocker(blocker) {
  if (blocker) throw createRefusal(blocker.reason, blocker.message);
}

export function requireRedeemableDeal(scope, deal) {
  throwBlocker(findRedemptionBlocker(scope, deal));
}

export function requireObtainableDeal(scope, deal) {
  throwBlocker(findObtainingBlocker(scope, deal));
}
