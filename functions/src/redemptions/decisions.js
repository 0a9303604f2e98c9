import { formatDateTime } from "../contracts/formatting.js";
import { recordActivity } from "../core/activity.js";
import { findRecord, requireRecord, updateRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { resolveCustomer } from "../customers/customerRecords.js";
import { requireRedeemableDeal } from "./dealAvailability.js";
import { findHeldRedemption, preloadHeldRedemptions } from "./redemptionQueries.js";

function formatDecisionTime({ business, now }, redemption) {
  return formatDateTime(redemption.decidedAt, business.timeZone, now);
}

/** Throws a refusal that says what became of `redemption`, unless it is pending. */
export function requirePendingStatus(scope, redemption) {
  if (redemption.status === "confirmed") {
    const message = `This code was already used (${formatDecisionTime(scope, redemption)}).`;
    throw createRefusal("redemption_confirmed", message);
  }
  if (redemption.declineReason === "deal_deleted") {
    throw createRefusal("deal_unavailable", `The deal “${redemption.contentTitle}” was deleted.`);
  }
  if (redemption.status === "declined") {
    const message = "This code was declined. The customer can ask for a new one.";
    throw createRefusal("redemption_declined", message);
  }
}

async function requireFirstRedemption(scope, redemption, customer) {
  const holder = { ...redemption, customerId: customer.id };
  const earlierRedemption = await findHeldRedemption(scope, "confirmed", holder);
  if (earlierRedemption) {
    const time = formatDecisionTime(scope, earlierRedemption);
    throw createRefusal("already_redeemed", `This customer already used this deal (${time}).`);
  }
}

export function markRedemptionConfirmed(scope, redemption, { deal, customer }) {
  const { membership, now } = scope;
  const details = { contentTitle: deal.title, confirmedByName: membership.displayName };
  updateRecord(scope, "content", deal, { redeemedCount: deal.redeemedCount + 1 });
  updateRecord(scope, "redemptions", redemption, {
    ...details,
    status: "confirmed",
    confirmedBy: membership.id,
    decidedAt: now,
  });
  recordActivity(scope, { kind: "redemption", refId: redemption.id, customer, ...details });
}

/** Every confirmation reads and writes the deal, so simultaneous ones run one after another. */
export async function confirmRedemption(scope) {
  const redemption = await requireRecord(scope, "redemptions", scope.input.redemptionId);
  requirePendingStatus(scope, redemption);
  preloadHeldRedemptions(scope, redemption);
  const [deal, customer] = await Promise.all([
    findRecord(scope, "content", redemption.contentId),
    resolveCustomer(scope, redemption.customerId),
  ]);
  await requireFirstRedemption(scope, redemption, customer);
  requireRedeemableDeal(scope, deal);

  markRedemptionConfirmed(scope, redemption, { deal, customer });
}

/** `declineReason` is "member" or "deal_deleted". */
export function markRedemptionDeclined(scope, redemption, declineReason) {
  const changes = { status: "declined", declineReason, decidedAt: scope.now };
  updateRecord(scope, "redemptions", redemption, changes);
}

export async function declineRedemption(scope) {
  const redemption = await requireRecord(scope, "redemptions", scope.input.redemptionId);
  if (redemption.status === "declined") return;
  requirePendingStatus(scope, redemption);
  markRedemptionDeclined(scope, redemption, "member");
}
