// A request error is the plain object `{ reason, message, isRetryable, ...details }`. `message` is
// shown to the user. `isRetryable` means that the outcome is unknown or the cause may be temporary.

export const TIMEOUT_ERROR = {
  reason: "timeout",
  message: "This is taking too long. Check your connection and try again.",
  isRetryable: true,
};

export const UNEXPECTED_ERROR = {
  reason: "unexpected",
  message: "Something went wrong. Check your connection and try again.",
  isRetryable: true,
};

export const OFFLINE_BLOCKER = {
  reason: "offline",
  message: "You’re offline. Reconnect to do this.",
};
