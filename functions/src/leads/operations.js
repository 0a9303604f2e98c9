import { intersection } from "es-toolkit";
import { getContacts } from "../contracts/contacts.js";
import { foldText } from "../contracts/text.js";
import { preloadRecord, requireRecord, updateRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { preloadContactStates } from "../customers/contactStates.js";
import { resolveCustomer } from "../customers/customerRecords.js";
import { createCustomerForPerson, findMatchingCustomer } from "../customers/matchCustomers.js";
import { hasReferralAnswer, recordReferralAnswer } from "../referrals/recordReferralAnswer.js";

const CLEARED_FRIEND_FIELDS = {
  name: null,
  phone: null,
  email: null,
  message: null,
  customerId: null,
  customerName: null,
};

async function requirePendingLead(scope) {
  const lead = await requireRecord(scope, "leads", scope.input.leadId);
  if (lead.status !== "pending") {
    throw createRefusal("lead_handled", `Someone on your team already ${lead.status} this.`);
  }
  return lead;
}

function closeLead(scope, lead, status) {
  updateRecord(scope, "leads", lead, { ...CLEARED_FRIEND_FIELDS, status });
}

/** The referrer's own contact under another name, or the reverse, is still the referrer. */
function isSelfReferral(lead, referrer) {
  const sharedContacts = intersection(getContacts(lead), getContacts(referrer));
  return sharedContacts.length > 0 || foldText(lead.name) === referrer.nameKey;
}

/** Returns "recorded", "already_answered" or "self_referral". */
async function creditReferrer(scope, lead, customer) {
  const referrer = await resolveCustomer(scope, lead.referrerCustomerId);
  if (isSelfReferral(lead, referrer)) return "self_referral";
  if (await hasReferralAnswer(scope, customer.id)) return "already_answered";
  await recordReferralAnswer(scope, { customer, referrer });
  return "recorded";
}

function preloadLeadRecords(scope, lead) {
  preloadContactStates(scope, lead);
  preloadRecord(scope, "customers", lead.referrerCustomerId);
  preloadRecord(scope, "referrers", lead.referrerCustomerId);
  // The customer who matched when the lead arrived is the likely match now.
  if (!lead.customerId) return;
  preloadRecord(scope, "customers", lead.customerId);
  preloadRecord(scope, "referralAnswers", lead.customerId);
}

async function acceptLead(scope) {
  const lead = await requirePendingLead(scope);
  preloadLeadRecords(scope, lead);
  const existingCustomer = await findMatchingCustomer(scope, lead);
  const customer = existingCustomer
    ? updateRecord(scope, "customers", existingCustomer, { lastActivityAt: scope.now })
    : await createCustomerForPerson(scope, lead);
  const referralOutcome = await creditReferrer(scope, lead, customer);
  closeLead(scope, lead, "accepted");
  return { customerId: customer.id, isNewCustomer: !existingCustomer, referralOutcome };
}

async function dismissLead(scope) {
  closeLead(scope, await requirePendingLead(scope), "dismissed");
}

export const leadHandlers = { acceptLead, dismissLead };
