import { createDealId } from "./content.js";
import { createConsumer } from "./sampleRecords.js";

async function prepareConsumerAction(fixture) {
  return {
    client: await createConsumer(fixture),
    input: { contentId: await createDealId(fixture) },
  };
}

async function createRedemption(fixture) {
  const { client, input } = await prepareConsumerAction(fixture);
  return client.requestRedemption(input);
}

async function prepareDecision(fixture) {
  const { redemptionId } = await createRedemption(fixture);
  return { client: fixture.owner, input: { redemptionId } };
}

export const dealSamples = {
  saveDeal: prepareConsumerAction,
  requestRedemption: prepareConsumerAction,
  confirmRedemption: prepareDecision,
  declineRedemption: prepareDecision,

  async findRedemption(fixture) {
    const { code } = await createRedemption(fixture);
    return { client: fixture.owner, input: { code } };
  },
};
