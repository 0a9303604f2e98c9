/** Returns the token of a review link. */
export function getLinkToken(url) {
  return url.split("/").pop();
}

/** Returns the opt-out URL in the last message that the recording `mailer` accepted. */
export function getLastOptOutUrl(mailer) {
  return mailer.sentMessages.at(-1).list.unsubscribe;
}

/** Posts what a mail client posts for an RFC 8058 one-click unsubscribe. */
export function postOneClickUnsubscribe(url) {
  const body = new URLSearchParams({ "List-Unsubscribe": "One-Click" });
  return fetch(url, { method: "POST", body, redirect: "manual" });
}
