// The Subscription screen shows these messages.
const MESSAGE_BY_REASON = {
  billing_unreachable: "We couldn’t reach billing. Your plan hasn’t changed. Try again soon.",
  billing_refused: "Billing declined the request. Your plan hasn’t changed.",
};

export function createBillingError(reason, cause) {
  return Object.assign(new Error(MESSAGE_BY_REASON[reason], { cause }), { reason });
}
