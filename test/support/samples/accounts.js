import { randomUUID } from "node:crypto";
import { extractCode } from "../oneTimeCodes.js";
import { createConsumer, createUniquePhone } from "./sampleRecords.js";

export const accountSamples = {
  listAccounts: async ({ owner }) => ({ client: owner, input: {} }),
  listSoleOwnedBusinesses: async ({ owner }) => ({ client: owner, input: {} }),
  setDisplayName: async ({ owner }) => ({ client: owner, input: { displayName: "Olivia Grant" } }),

  async requestContactCode({ createUser }) {
    const input = { contact: createUniquePhone(), countryCode: "US" };
    return { client: await createUser(), input };
  },

  async addContact(fixture) {
    const { client, input } = await accountSamples.requestContactCode(fixture);
    await client.requestContactCode(input);
    const { body } = fixture.services.smsSender.sentMessages.findLast(
      ({ to }) => to === input.contact,
    );
    return { client, input: { ...input, code: extractCode(body) } };
  },

  async deleteAccount(fixture) {
    const client = await createConsumer(fixture);
    await client.followBusiness();
    return { client, input: {} };
  },

  async submitProblemReport({ createUser, businessId }) {
    const input = {
      reportId: randomUUID(),
      text: "The list doesn’t load.",
      recentScreens: ["Home", "Reviews"],
      appVersion: "1.0.0",
      activeBusinessId: businessId,
    };
    return { client: await createUser(), input };
  },
};
