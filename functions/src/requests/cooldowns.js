import { COOLDOWN_DAYS } from "../contracts/reviewRequests.js";
import { getDocuments } from "../core/documents.js";
import { getCollection, updateRecord } from "../core/records.js";
import { addDuration } from "../core/time.js";

// A request starts a cooldown on its customer and on each of the customer's contacts, so that a
// duplicate record cannot be asked on the other channel. The request's `reservation` lists them:
// `{ cooldownEndsAt, contactStateIds, messagedContactStateId }`.

/** Returns `customer` with the opt-out and cooldown that apply to a message to `contact`. */
export function applyContactStates(customer, contactStates, contact) {
  const contactCooldownEndsAt = contactStates.find(
    (state) => state.contact === contact,
  )?.cooldownEndsAt;
  return {
    ...customer,
    optedOut: customer.optedOut || contactStates.some((state) => state.optedOut),
    cooldownEndsAt: Math.max(customer.cooldownEndsAt ?? 0, contactCooldownEndsAt ?? 0),
  };
}

function setContactCooldown(scope, contactStateId, cooldownEndsAt) {
  const reference = getCollection(scope, "contactStates").doc(contactStateId);
  scope.transaction.set(reference, { cooldownEndsAt }, { merge: true });
}

/** Starts the cooldown for a message to `contact` and returns the reservation. */
export function reserveCooldown(scope, { customer, contactStates, contact }) {
  const { now } = scope;
  const cooldownEndsAt = addDuration(now, { days: COOLDOWN_DAYS });
  // A running cooldown belongs to another request, which this one must never release.
  const contactStateIds = contactStates
    .filter((state) => !(state.cooldownEndsAt > now))
    .map(({ id }) => id);
  contactStateIds.forEach((id) => setContactCooldown(scope, id, cooldownEndsAt));
  updateRecord(scope, "customers", customer, {
    cooldownEndsAt,
    lastRequestedAt: now,
    lastActivityAt: now,
  });
  const messagedState = contactStates.find((state) => state.contact === contact);
  return { cooldownEndsAt, contactStateIds, messagedContactStateId: messagedState?.id ?? null };
}

/** Ends the cooldowns that `request` still holds. A contact that `wasMessaged` keeps its own. */
export async function releaseCooldown(scope, request, { wasMessaged }) {
  const { cooldownEndsAt, contactStateIds, messagedContactStateId } = request.reservation;
  const releasedIds = contactStateIds.filter((id) => !wasMessaged || id !== messagedContactStateId);
  const [customer, ...contactStates] = await getDocuments(scope, [
    getCollection(scope, "customers").doc(request.customerId),
    ...releasedIds.map((id) => getCollection(scope, "contactStates").doc(id)),
  ]);
  const isReserved = (record) => record?.cooldownEndsAt?.getTime() === cooldownEndsAt.getTime();
  if (isReserved(customer)) {
    updateRecord(scope, "customers", customer, { cooldownEndsAt: null, lastRequestedAt: null });
  }
  contactStates.filter(isReserved).forEach(({ id }) => setContactCooldown(scope, id, null));
}
