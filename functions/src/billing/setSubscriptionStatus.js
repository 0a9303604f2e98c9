import { randomUUID } from "node:crypto";
import { applyBillingEvent } from "./applyBillingEvent.js";

/** Records an operator's change as a billing event, so that older webhook events cannot undo it. */
export function setSubscriptionStatus(services, { businessId, status }) {
  return applyBillingEvent(services, {
    eventId: `operator-${randomUUID()}`,
    businessId,
    status,
    occurredAt: services.clock.getNow().getTime(),
  });
}
