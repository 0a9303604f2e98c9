import { createRecord, updateRecord } from "../core/records.js";
import { requireCustomer } from "../customers/customerRecords.js";
import { updateTallyIdentity } from "./referrerTallies.js";

export async function addThankYouNote(scope) {
  const { input, user, membership, now } = scope;
  const customer = await requireCustomer(scope, input.customerId);
  const note = createRecord(scope, "thankYouNotes", {
    customerId: customer.id,
    customerName: customer.name,
    text: input.text,
    channel: input.channel ?? null,
    authorMembershipId: membership.id,
    authorName: user.displayName,
    createdAt: now,
  });
  const thankedCustomer = updateRecord(scope, "customers", customer, { lastThankedAt: now });
  await updateTallyIdentity(scope, thankedCustomer);
  return { noteId: note.id };
}
