import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { findOrCreateReferralLink } from "sentby-functions/leads/referralLinks.js";
import { submitLead } from "sentby-functions/leads/submitLead.js";
import { createUniqueEmail } from "../fixtures.js";
import { createConsumer, createCustomerId, createCustomerInput } from "./sampleRecords.js";

async function createCustomerPair(fixture) {
  return {
    customerId: await createCustomerId(fixture, "Dana Reyes"),
    referrerCustomerId: await createCustomerId(fixture),
  };
}

export async function createReferralToken(fixture, referrerName) {
  const customerId = await createCustomerId(fixture, referrerName);
  return runBusinessTransaction(fixture.services, fixture.businessId, (scope) =>
    findOrCreateReferralLink(scope, customerId),
  );
}

async function prepareLeadDecision(fixture) {
  const { services, businessId, owner } = fixture;
  const token = await createReferralToken(fixture);
  const contact = createUniqueEmail();
  // A distinct `clientAddress` keeps repeated calls under the rate limit.
  const fields = { name: "Nina Brooks", contact };
  await submitLead(services, { token, fields, clientAddress: token });
  const leads = services.firestore.collection(`businesses/${businessId}/leads`);
  const { docs } = await leads.where("email", "==", contact).get();
  return { client: owner, input: { leadId: docs[0].id } };
}

export const customerSamples = {
  createCustomer: async ({ owner }) => ({ client: owner, input: createCustomerInput() }),

  async updateCustomer(fixture) {
    const input = { customerId: await createCustomerId(fixture), ...createCustomerInput() };
    return { client: fixture.owner, input };
  },

  async mergeCustomers(fixture) {
    const input = {
      sourceCustomerId: await createCustomerId(fixture),
      targetCustomerId: await createCustomerId(fixture),
    };
    return { client: fixture.owner, input };
  },

  async eraseCustomer(fixture) {
    return { client: fixture.owner, input: { customerId: await createCustomerId(fixture) } };
  },

  async importCustomers({ owner }) {
    const csvText = `Name,Email\nBen Carter,${createUniqueEmail()}\n`;
    const fileBase64 = Buffer.from(csvText).toString("base64");
    return { client: owner, input: { fileBase64, dryRun: false } };
  },

  exportRecords: async ({ owner }) => ({ client: owner, input: { kind: "customers" } }),

  async addReferralAnswer(fixture) {
    return { client: fixture.owner, input: await createCustomerPair(fixture) };
  },

  async matchReferralAnswer(fixture) {
    const input = await createCustomerPair(fixture);
    await fixture.owner.addReferralAnswer({ customerId: input.customerId, referrerText: "Maria" });
    return { client: fixture.owner, input };
  },

  async unmatchReferralAnswer(fixture) {
    const sample = await customerSamples.matchReferralAnswer(fixture);
    await fixture.owner.matchReferralAnswer(sample.input);
    return sample;
  },

  async addThankYouNote(fixture) {
    const customerId = await createCustomerId(fixture);
    return { client: fixture.owner, input: { customerId, text: "Sent a card.", channel: "email" } };
  },

  async answerReferralQuestion(fixture) {
    return { client: await createConsumer(fixture), input: { referrerText: "A neighbor" } };
  },

  acceptLead: prepareLeadDecision,
  dismissLead: prepareLeadDecision,
};
