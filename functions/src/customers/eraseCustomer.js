import { getContacts, getContactType } from "../contracts/contacts.js";
import { queryDocuments } from "../core/documents.js";
import { deleteRecord, findRecord, getCollection, requireRecord } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";
import { runTransaction } from "../core/transactions.js";
import { matchAnswers } from "../referrals/matchReferralAnswer.js";
import { findOtherCustomers } from "../referrals/referrerLookup.js";
import { replaceAnswers } from "../referrals/replaceAnswers.js";
import { erasePersonalFields } from "./erasePersonalFields.js";
import { rewriteCustomerCopies } from "./rewriteCustomerCopies.js";

function listLookupKeys(customer) {
  return [customer.nameKey, ...getContacts(customer)].filter(Boolean);
}

/** Matches free text that spells out only this customer's name or contact, to erase it too. */
async function matchAnswersNaming(scope, customer) {
  for (const lookupKey of listLookupKeys(customer)) {
    const otherCustomers = await findOtherCustomers(scope, lookupKey, customer.id);
    if (otherCustomers.length === 0) await matchAnswers(scope, { lookupKey }, customer.id);
  }
}

async function dropSelfNamingAnswer(scope, customer) {
  const answer = await findRecord(scope, "referralAnswers", customer.id);
  if (answer?.referrerCustomerId === null && listLookupKeys(customer).includes(answer.lookupKey)) {
    await replaceAnswers(scope, { removedAnswers: [answer] });
  }
}

/** A lead that arrived before its sender was on file has their contact but no `customerId`. */
async function deleteUnlinkedLeads(scope, customer) {
  for (const contact of getContacts(customer)) {
    const query = getCollection(scope, "leads")
      .where(getContactType(contact), "==", contact)
      .where("customerId", "==", null);
    for (const lead of await queryDocuments(scope, query)) deleteRecord(scope, "leads", lead);
  }
}

/** Reporting success for a merged record would leave the person's data under the other id. */
async function requireUnmergedCustomer(scope) {
  const customer = await requireRecord(scope, "customers", scope.input.customerId);
  if (customer.mergedIntoId) {
    throw createNotFoundRefusal("This record was merged into another one. Erase that one instead.");
  }
  return customer;
}

export async function eraseCustomer(scope) {
  await matchAnswersNaming(scope, await requireUnmergedCustomer(scope));
  await runTransaction(scope, async (transactionScope) => {
    const customer = await requireUnmergedCustomer(transactionScope);
    if (customer.erased) return;
    await dropSelfNamingAnswer(transactionScope, customer);
    await deleteUnlinkedLeads(transactionScope, customer);
    erasePersonalFields(transactionScope, customer);
  });
  await rewriteCustomerCopies(scope, scope.input.customerId);
}
