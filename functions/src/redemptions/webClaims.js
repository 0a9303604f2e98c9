import { sendOneTimeCode, verifyOneTimeCode } from "../auth/oneTimeCodes.js";
import { getContactType } from "../contracts/contacts.js";
import { loadBusinessScope } from "../core/businessScope.js";
import { createKeyedHash } from "../core/crypto.js";
import { getDocument } from "../core/documents.js";
import { resolveCustomer } from "../customers/customerRecords.js";
import { createCustomerForPerson, findMatchingCustomer } from "../customers/matchCustomers.js";
import { getLinkReference } from "../pages/tokenLinks.js";
import { createUnusedCode, issueRedemption } from "./issueRedemption.js";
import { createContactKeys, findHeldRedemption } from "./redemptionQueries.js";

// A claim is `{ businessId, contentId, name, contact }`: what a visitor enters on a deal's page.

function getPurpose({ contentId }) {
  return `deal:${contentId}`;
}

/** Reads no customer, so the reply is the same for everyone. */
export function sendClaimCode(services, claim, clientAddress) {
  return sendOneTimeCode(services, {
    contact: claim.contact,
    purpose: getPurpose(claim),
    clientAddress,
    actionText: "get your deal",
  });
}

/** A contact that already holds a code keeps its customer, whatever name is typed this time. */
async function findOrCreateClaimant(scope, { contentId, name, contact }) {
  const contactKeys = createContactKeys(scope, contentId, [contact]);
  const redemption = await findHeldRedemption(scope, "pending", { contentId, contactKeys });
  const holder = redemption && (await resolveCustomer(scope, redemption.customerId));
  if (holder) return holder;
  const person = { name, [getContactType(contact)]: contact };
  return (await findMatchingCustomer(scope, person)) ?? createCustomerForPerson(scope, person);
}

/**
 * Checks the one-time `code`, issues the redemption and returns the token of its page. The token
 * derives from the form's random `submissionKey`, so a double tap or a reload, whose `code` is
 * already used up, reaches the same page.
 */
export async function completeClaim(services, claim, { code, submissionKey }) {
  const { businessId, contentId, contact } = claim;
  const token = createKeyedHash(services, "dealLink", contentId, contact, submissionKey).slice(32);
  const linkReference = getLinkReference({ services }, "dealLinks", token);

  async function storeClaim(transactionScope) {
    const scope = await loadBusinessScope(transactionScope, businessId);
    const [customer, redemptionCode] = await Promise.all([
      findOrCreateClaimant(scope, claim),
      createUnusedCode(scope),
    ]);
    const { id, customerId } = await issueRedemption(scope, {
      contentId,
      customer,
      contacts: [contact],
      code: redemptionCode,
    });
    scope.transaction.set(linkReference, { businessId, customerId, redemptionId: id });
  }

  try {
    await verifyOneTimeCode(services, { contact, purpose: getPurpose(claim), code }, storeClaim);
  } catch (error) {
    const isRepeat =
      error.details?.reason === "invalid_code" && (await getDocument({ services }, linkReference));
    if (!isRepeat) throw error;
  }
  return token;
}
