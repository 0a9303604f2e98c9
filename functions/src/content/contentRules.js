import { getRemainingCount, hasEnded, isUnpublished } from "../contracts/content.js";
import { formatDateTime, formatDay } from "../contracts/formatting.js";
import { hasTimeOfDay } from "../contracts/contentLabels.js";

/**
 * Returns the `{ reason, message }` that prevents redeeming `content` at `now`, or null while the
 * deal is open. `content` is null after its deletion.
 */
export function findDealBlocker(content, { now, timeZone }) {
  if (content?.type !== "deal" || isUnpublished(content)) {
    return { reason: "deal_unavailable", message: "This deal is no longer available." };
  }
  if (hasEnded(content, now)) return { reason: "deal_ended", message: "This deal has ended." };
  if (getRemainingCount(content) === 0) {
    const limit = content.redemptionLimit.toLocaleString("en-US");
    return {
      reason: "redemption_limit_reached",
      message: `This deal’s limit of ${limit} has been reached.`,
    };
  }
  if (content.startsAt !== null && content.startsAt > now) {
    const format = hasTimeOfDay(content.startsAt, timeZone, "start") ? formatDateTime : formatDay;
    return {
      reason: "deal_not_started",
      message: `This deal hasn’t started. It starts ${format(content.startsAt, timeZone, now)}.`,
    };
  }
  return null;
}
