import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { findOrCreateReferralLink } from "sentby-functions/leads/referralLinks.js";
import { submitLead } from "sentby-functions/leads/submitLead.js";
import { createFixtures } from "./fixtures.js";

export const FRIEND_FIELDS = { name: "Nina Brooks", contact: "503-555-0171", message: "Leaky tap" };

/** Creates a business whose customer `referrer`, Maria Okafor, has the referral link `token`. */
export async function createReferralFixture(backend) {
  const { services } = backend;
  const fixture = await createFixtures(backend).createEmptyBusinessFixture();
  const referrer = await fixture.addCustomer({ name: "Maria Okafor", phone: "503-555-0118" });
  const token = await runBusinessTransaction(services, fixture.businessId, (scope) =>
    findOrCreateReferralLink(scope, referrer.id),
  );

  /** Sends the contact form, with `overrides` of `FRIEND_FIELDS`, and returns the lead's id. */
  async function addLead(overrides) {
    const fields = { ...FRIEND_FIELDS, ...overrides };
    await submitLead(services, { token, fields, clientAddress: "192.0.2.1" });
    return (await fixture.listRecords("leads")).find(({ name }) => name === fields.name).id;
  }

  return { ...fixture, referrer, token, addLead };
}
