import { MESSAGE_CHANNELS } from "../contracts/reviewRequests.js";
import { loadContactStates } from "../customers/contactStates.js";
import { resolveCustomer } from "../customers/customerRecords.js";
import { reserveCooldown } from "./cooldowns.js";
import { incrementDailyMessageCount } from "./dailyCap.js";

/**
 * Undoes `releaseMessage` for a failed request whose message went out after all, and returns the
 * changes to store on `request`. The rules are not checked again, only applied again.
 */
export async function restoreMessage(scope, request) {
  const customer = await resolveCustomer(scope, request.customerId);
  const contactStates = await loadContactStates(scope, customer);
  const contact = customer[MESSAGE_CHANNELS[request.channel].contactType];
  incrementDailyMessageCount(scope, request, 1);
  return { reservation: reserveCooldown(scope, { customer, contactStates, contact }) };
}
