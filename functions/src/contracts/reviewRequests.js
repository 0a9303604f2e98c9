import { formatDate, formatDateTime, toDateTime } from "./formatting.js";
import { getFirstName } from "./names.js";

export const REQUEST_LIFETIME_DAYS = 14;
export const COOLDOWN_DAYS = 30;
export const MAX_DAILY_MESSAGE_COUNT = 200;
export const MAX_BULK_CUSTOMER_COUNT = 50;

/** The statuses of a request whose link accepts a review. A failed send may still have arrived. */
export const OPEN_REQUEST_STATUSES = ["pending", "opened", "failed"];

/** The channels that send a message, with the customer field that holds the recipient. */
export const MESSAGE_CHANNELS = {
  sms: { contactType: "phone", contactLabel: "mobile number", label: "Text", noun: "text" },
  email: { contactType: "email", contactLabel: "email address", label: "Email", noun: "email" },
};

const TEXTING_START_HOUR = 8;
const TEXTING_END_HOUR = 21;

export function isWithinTextingHours(instant, timeZone) {
  const { hour } = toDateTime(instant, timeZone);
  return hour >= TEXTING_START_HOUR && hour < TEXTING_END_HOUR;
}

/** A QR code that was shown but not scanned has reached nobody, so it is not listed or counted. */
export function isUnscannedQrRequest({ channel, openedAt }) {
  return channel === "qr" && !openedAt;
}

/** "Jan 31", or "today, 2:15 PM" when the date alone would not say how long to wait. */
export function formatCooldownEnd(cooldownEndsAt, timeZone, now) {
  const isToday = toDateTime(cooldownEndsAt, timeZone).hasSame(toDateTime(now, timeZone), "day");
  return (isToday ? formatDateTime : formatDate)(cooldownEndsAt, timeZone, now);
}

/**
 * Returns the `{ reason, message, retryAt? }` that prevents a request to `customer` on `channel`
 * ("sms" or "email"), or null. The server refuses with it and the app disables the action with it.
 */
export function findMessageBlocker(customer, channel, { now, timeZone }) {
  const firstName = getFirstName(customer.name);
  const { contactType, contactLabel } = MESSAGE_CHANNELS[channel];
  if (customer.optedOut) {
    return {
      reason: "opted_out",
      message: `${firstName} asked not to get texts or emails. You can still show a QR code.`,
    };
  }
  if (customer.cooldownEndsAt > now) {
    const endText = formatCooldownEnd(customer.cooldownEndsAt, timeZone, now);
    return {
      reason: "request_cooldown",
      message: `Try after ${endText}, or show a QR code. ${firstName} was asked in the last ${COOLDOWN_DAYS} days.`,
      retryAt: Number(customer.cooldownEndsAt),
    };
  }
  if (!customer[contactType]) {
    return { reason: "no_contact", message: `You have no ${contactLabel} for ${firstName}.` };
  }
  return null;
}
