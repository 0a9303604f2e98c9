/** Returns "ready", "loading", "error", or "unavailable" for data that was never saved, offline. */
export function getReadStatus({ hasData, error, isOnline }) {
  // After a timeout the saved data is still the best that there is to show.
  if (hasData && (!error || error.reason === "timeout" || !isOnline)) return "ready";
  if (!isOnline) return "unavailable";
  return error ? "error" : "loading";
}
