import { formatDay } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";

const CHANNEL_VERBS = { sms: "Texted", email: "Emailed", qr: "Scanned" };
const FAILURE_LABELS = { sms: "Text failed", email: "Email failed" };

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

/** "Texted yesterday · Luis" or "Email failed Jan 8 · Nora" */
export function describeRequest({ channel, status, sentAt, sentByName }, timeZone) {
  const action = (status === "failed" ? FAILURE_LABELS : CHANNEL_VERBS)[channel];
  return [`${action} ${formatDay(sentAt, timeZone)}`, getFirstName(sentByName)]
    .filter(Boolean)
    .join(" · ");
}
