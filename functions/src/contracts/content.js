export const CONTENT_TYPE_LABELS = { deal: "Deal", post: "Post", tip: "Tip", event: "Event" };
export const CONTENT_TYPES = Object.keys(CONTENT_TYPE_LABELS);

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 2000;
export const MAX_DEAL_TERMS_LENGTH = 500;
export const MAX_REDEMPTION_LIMIT = 100_000;

// The server passes Dates to these functions and the app passes epoch milliseconds.

export function isUnpublished({ status }) {
  return status === "draft" || status === "scheduled";
}

/** True from `endsAt` on, also before the scheduled job has changed the status. */
export function hasEnded({ status, endsAt }, now) {
  return status === "ended" || (endsAt !== null && endsAt <= now);
}

export function isLive(content, now) {
  return content.status === "live" && !hasEnded(content, now);
}

/** Returns how many more times a deal can be redeemed, or null if it has no limit. */
export function getRemainingCount({ redemptionLimit, redeemedCount }) {
  return redemptionLimit === null ? null : Math.max(redemptionLimit - redeemedCount, 0);
}

/** Returns the `{ fieldName, message }` of the first rule that the dates break, or null. */
export function findDateOrderError({ startsAt, endsAt }) {
  if (startsAt !== null && endsAt !== null && endsAt <= startsAt) {
    return { fieldName: "endsAt", message: "Choose an end that’s later than the start." };
  }
  return null;
}

/** Like `findDateOrderError`, for an item that goes live at `publishAt`, or at `now` if null. */
export function findScheduleError({ publishAt, endsAt }, now) {
  if (publishAt !== null && publishAt <= now) {
    return { fieldName: "publishAt", message: "Choose a time that’s still to come." };
  }
  if (endsAt !== null && endsAt <= now) {
    return { fieldName: "endsAt", message: "The end date has passed. Choose a later one." };
  }
  if (endsAt !== null && publishAt !== null && endsAt <= publishAt) {
    return { fieldName: "publishAt", message: "Choose a time before it ends." };
  }
  return null;
}

/** A deal has its own page. Every other type is on the business's public page. */
export function getContentPagePath(businessId, { id, type }) {
  return type === "deal" ? `/b/${businessId}/deals/${id}` : `/b/${businessId}`;
}
