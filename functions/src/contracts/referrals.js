export const RECENT_REFERRAL_DAYS = 90;
export const MAX_REFERRER_TEXT_LENGTH = 120;

/** `tally` is a `referrers` record. Only a customer who is still on file can be thanked. */
export function needsThanks(tally) {
  if (!tally?.referrerCustomerId || tally.isErased) return false;
  return tally.lastThankedAt === null || tally.lastThankedAt < tally.lastAnsweredAt;
}
