import { createHash } from "node:crypto";
import { z } from "zod";
import { SUBSCRIPTION_STATUSES } from "../contracts/access.js";
import { createBusinessInputSchema, instantSchema } from "../contracts/fields.js";
import { runBusinessTransaction, updateBusiness } from "../core/businessScope.js";
import { queryDocuments } from "../core/documents.js";
import { parseOperatorInput } from "../core/input.js";
import { createRecord, findRecord, getCollection } from "../core/records.js";
import { createFieldRefusal } from "../core/refusals.js";
import { addDuration } from "../core/time.js";

const MAX_CLOCK_SKEW = { minutes: 5 };

// Firestore cannot store a lone surrogate.
const externalIdSchema = z
  .string()
  .min(1)
  .max(200)
  .refine((text) => text.isWellFormed(), "Expected well-formed Unicode");

const billingEventSchema = createBusinessInputSchema({
  eventId: externalIdSchema,
  status: z.enum(SUBSCRIPTION_STATUSES),
  occurredAt: z.int().pipe(instantSchema),
  billingCustomerId: externalIdSchema.optional(),
});

async function findLatestEvent(scope) {
  const query = getCollection(scope, "billingEvents").orderBy("occurredAt", "desc").limit(1);
  const [latestEvent] = await queryDocuments(scope, query);
  return latestEvent;
}

/**
 * Sets a business's `subscriptionStatus` from the unvalidated `input`
 * `{ eventId, businessId, status, occurredAt, billingCustomerId? }`, with `occurredAt` in ms.
 * Returns `{ outcome }`: "applied", or "duplicate" or "stale" for an ignored event.
 */
export async function applyBillingEvent(services, input) {
  const { businessId, billingCustomerId, ...event } = parseOperatorInput(billingEventSchema, input);
  // An event from the future would make every real event before that time stale.
  if (event.occurredAt > addDuration(services.clock.getNow(), MAX_CLOCK_SKEW)) {
    const message = `occurredAt=${event.occurredAt.getTime()} is in the future`;
    throw createFieldRefusal("occurredAt", message);
  }
  // Not a keyed hash, so that `npm run admin` needs none of the server's secrets.
  const id = createHash("sha256").update(event.eventId).digest("hex");

  return runBusinessTransaction(services, businessId, async (scope) => {
    if (await findRecord(scope, "billingEvents", id)) return { outcome: "duplicate" };
    const latestEvent = await findLatestEvent(scope);
    if (latestEvent?.occurredAt > event.occurredAt) return { outcome: "stale" };

    createRecord(scope, "billingEvents", { id, ...event, receivedAt: scope.now });
    updateBusiness(scope, {
      subscriptionStatus: event.status,
      billingCustomerId: billingCustomerId ?? scope.business.billingCustomerId,
    });
    return { outcome: "applied" };
  });
}
