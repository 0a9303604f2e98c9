import { formatCount } from "../contracts/formatting.js";
import { createKeyedHash } from "./crypto.js";
import { getDocument } from "./documents.js";
import { createRefusal } from "./refusals.js";
import { addDuration } from "./time.js";

function createRateLimitRefusal(now, retryAt) {
  const waitText = formatCount(Math.ceil((retryAt - now) / 60_000), "minute");
  return createRefusal("rate_limited", `Too many tries. Try again in ${waitText}.`, {
    code: "resource-exhausted",
    retryAt: retryAt.getTime(),
  });
}

export function getRateLimitReference(services, limit, key) {
  const id = createKeyedHash(services, "rateLimit", limit.name, key);
  return services.firestore.collection("rateLimits").doc(id);
}

/**
 * Throws a `rate_limited` refusal if `key` has used up `limit` (`{ name, maxCount, windowMinutes }`)
 * in the current window. Otherwise returns a function that counts one use in the transaction.
 */
export async function checkRateLimit(scope, limit, key) {
  const { services, transaction, now } = scope;
  const reference = getRateLimitReference(services, limit, key);
  const storedWindow = await getDocument(scope, reference);
  const { count, deleteAt } =
    storedWindow?.deleteAt > now
      ? storedWindow
      : { count: 0, deleteAt: addDuration(now, { minutes: limit.windowMinutes }) };
  if (count >= limit.maxCount) throw createRateLimitRefusal(now, deleteAt);
  return () => transaction.set(reference, { count: count + 1, deleteAt });
}

export async function consumeRateLimit(scope, limit, key) {
  const countUse = await checkRateLimit(scope, limit, key);
  countUse();
}

/**
 * Returns the caller's IP address. A caller can prepend entries to X-Forwarded-For, so the address
 * is counted from the right, where each trusted proxy appends one.
 */
export function getClientAddress(request, trustedProxyCount) {
  const forwardedAddresses = request.headers["x-forwarded-for"]?.split(",") ?? [];
  const index = Math.max(forwardedAddresses.length - trustedProxyCount, 0);
  return forwardedAddresses[index]?.trim() ?? request.socket.remoteAddress ?? "unknown";
}
