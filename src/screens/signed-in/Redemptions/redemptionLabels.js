import { hasEnded } from "sentby-functions/contracts/content.js";
import { formatDay } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { formatUsage, joinLabels } from "../Content/statusLabels";

function describeDates(deal, timeZone, now) {
  if (hasEnded(deal, now)) return "ended";
  return deal.startsAt > now ? `starts ${formatDay(deal.startsAt, timeZone, now)}` : null;
}

/** "12 of 20 used", "3 used · ended" or "0 of 5 used · starts tomorrow" */
export function describeDealUsage(deal, timeZone, now = Date.now()) {
  return joinLabels(formatUsage(deal), describeDates(deal, timeZone, now));
}

export function describeDecision({ status, confirmedByName, declineReason }) {
  if (status === "declined") return declineReason === "deal_deleted" ? "Deal deleted" : "Declined";
  return confirmedByName ? `Confirmed by ${getFirstName(confirmedByName)}` : "Confirmed";
}
