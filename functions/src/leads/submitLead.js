import { z } from "zod";
import { getContactType } from "../contracts/contacts.js";
import {
  contactTextSchema,
  createOptionalTextSchema,
  personNameSchema,
} from "../contracts/fields.js";
import { queryDocuments } from "../core/documents.js";
import { parseContact, parseInput } from "../core/input.js";
import { consumeRateLimit } from "../core/rateLimits.js";
import { createRecord, getCollection } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";
import { findMatchingCustomer } from "../customers/matchCustomers.js";
import { loadReferralScope } from "./referralLinks.js";

export const ADDRESS_LEAD_LIMIT = { name: "leadsPerAddress", maxCount: 5, windowMinutes: 60 };
export const LINK_LEAD_LIMIT = { name: "leadsPerLink", maxCount: 10, windowMinutes: 60 };

const MAX_MESSAGE_LENGTH = 500;

const formSchema = z.object({
  name: personNameSchema,
  contact: contactTextSchema,
  message: createOptionalTextSchema({ maxLength: MAX_MESSAGE_LENGTH, isMultiline: true }),
});

/** True for a form that was sent twice, as a double tap or a reload does. */
async function isRepeatedLead(scope, { name, phone, email, message }) {
  const query = getCollection(scope, "leads")
    .where("name", "==", name)
    .where("phone", "==", phone)
    .where("email", "==", email)
    .limit(ADDRESS_LEAD_LIMIT.maxCount);
  return (await queryDocuments(scope, query)).some((lead) => lead.message === message);
}

/** Stores the contact form of the referral link `token`. `fields` are `name`, `contact`, `message`. */
export function submitLead(services, { token, fields, clientAddress }) {
  const { name, contact: contactText, message } = parseInput(formSchema, fields);
  return runTransaction({ services }, async (transactionScope) => {
    const scope = await loadReferralScope(transactionScope, token);
    const { business, referrer, now } = scope;
    const contact = parseContact(contactText, business.countryCode);
    const friend = { name, phone: null, email: null, [getContactType(contact)]: contact, message };
    await Promise.all([
      consumeRateLimit(scope, ADDRESS_LEAD_LIMIT, [business.id, clientAddress]),
      consumeRateLimit(scope, LINK_LEAD_LIMIT, token),
    ]);
    const [isRepeated, customer] = await Promise.all([
      isRepeatedLead(scope, friend),
      findMatchingCustomer(scope, friend),
    ]);
    if (isRepeated) return;

    createRecord(scope, "leads", {
      ...friend,
      customerId: customer?.id ?? null,
      referrerCustomerId: referrer.id,
      referrerName: referrer.name,
      status: "pending",
      createdAt: now,
    });
  });
}
