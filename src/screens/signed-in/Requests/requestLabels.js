import { formatDay } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import {
  findMessageBlocker,
  formatCooldownEnd,
  MESSAGE_CHANNELS,
} from "sentby-functions/contracts/reviewRequests.js";
import { formatCustomerContact } from "../Customers/customerLabels";

const CHANNEL_VERBS = { sms: "Texted", email: "Emailed", qr: "Shown" };

export const CHANNEL_ICONS = {
  sms: "chatbubble-outline",
  email: "mail-outline",
  qr: "qr-code-outline",
};

export function isAwaitingConfirmation(request) {
  return request.isFromOwnPhone && Boolean(request.sendDeadlineAt);
}

/** Returns the Badge props for the state of a listed request. */
export function getRequestBadge(request) {
  if (request.status === "failed") return { label: "Failed", tone: "error" };
  if (request.status === "opened") return { label: "Opened", tone: "success" };
  if (isAwaitingConfirmation(request)) return { label: "Not confirmed", tone: "warning" };
  return request.sendDeadlineAt
    ? { label: "Sending", tone: "neutral" }
    : { label: "Sent", tone: "primary" };
}

function preventLineBreaks(text) {
  return text.replaceAll(" ", "\u00A0");
}

/** "Texted by Luis · yesterday", or "Text not delivered · yesterday" */
export function describeRequest({ channel, status, sentAt, sentByName }, timeZone) {
  const dayText = preventLineBreaks(formatDay(sentAt, timeZone));
  if (status === "failed") return `${MESSAGE_CHANNELS[channel].label} not delivered · ${dayText}`;
  return `${CHANNEL_VERBS[channel]} by ${getFirstName(sentByName)} · ${dayText}`;
}

/** Returns why `customer` cannot be texted or emailed now, or else their phone number or email. */
export function describeAvailability(customer, { timeZone, countryCode }, now = Date.now()) {
  if (customer.optedOut) return "Opted out of texts and emails";
  if (!(customer.cooldownEndsAt > now)) return formatCustomerContact(customer, countryCode);
  const askedText = formatDay(customer.lastRequestedAt, timeZone, now);
  const endText = formatCooldownEnd(customer.cooldownEndsAt, timeZone, now);
  return `Asked ${askedText} · text or email after ${preventLineBreaks(endText)}`;
}

/** Returns the `findMessageBlocker` result of each message channel for `customer`. */
export function getMessageBlockers(customer, timeZone, now = Date.now()) {
  return {
    sms: findMessageBlocker(customer, "sms", { now, timeZone }),
    email: findMessageBlocker(customer, "email", { now, timeZone }),
  };
}
