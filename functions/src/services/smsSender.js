const REQUEST_TIMEOUT_MS = 10_000;

/** Returns an SmsSender that posts `{ to, body }` as JSON to the operator's gateway at `url`. */
export function createHttpSmsSender({ url, token }) {
  return {
    async send({ to, body }) {
      const response = await fetch(url, {
        method: "POST",
        headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
        body: JSON.stringify({ to, body }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`SMS gateway responded with status=${response.status}`);
    },
  };
}
