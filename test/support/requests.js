/** Returns the opt-out URL in the last message that the recording `mailer` accepted. */
export function getLastOptOutUrl(mailer) {
  return mailer.sentMessages.at(-1).list.unsubscribe;
}

/** Posts what a mail client posts for an RFC 8058 one-click unsubscribe. */
export function postOneClickUnsubscribe(url) {
  const body = new URLSearchParams({ "List-Unsubscribe": "One-Click" });
  return fetch(url, { method: "POST", body, redirect: "manual" });
}

/** Returns a time zone in which the real clock now shows `hour`, for the texting hours. */
export function findTimeZoneAtHour(hour) {
  const hoursBehindUtc = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  // The sign in an Etc zone's name is the reverse of its UTC offset.
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

/** Leaves the customer of a business fixture with one failed email request. */
export async function addFailedRequest({ services }, { owner, customer }) {
  services.mailer.sendError = new Error("Connection refused");
  const error = await owner
    .sendReviewRequest({ customerId: customer.id, channel: "email" })
    .catch((refusal) => refusal);
  services.mailer.sendError = null;
  if (error.details?.reason !== "send_failed") throw new Error("Expected reason=send_failed");
}
