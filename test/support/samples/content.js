import { addDuration } from "sentby-functions/core/time.js";
import { DEAL_INPUT } from "../deals.js";
import { createConsumer } from "./sampleRecords.js";

function createDealInput({ services: { clock } }) {
  return {
    ...DEAL_INPUT,
    startsAt: clock.getNow().getTime(),
    endsAt: addDuration(clock.getNow(), { days: 30 }).getTime(),
    dealTerms: "One per household.",
    redemptionLimit: 50,
  };
}

export async function createDealId(fixture) {
  return (await fixture.owner.createContent(createDealInput(fixture))).contentId;
}

async function prepareCreation(fixture) {
  return { client: fixture.owner, input: createDealInput(fixture) };
}

async function prepareDraftEdit(fixture) {
  const { contentId } = await fixture.owner.createContentDraft(createDealInput(fixture));
  return { client: fixture.owner, input: { contentId, title: "$30 off drain cleaning" } };
}

async function prepareFollower(fixture) {
  const client = await createConsumer(fixture);
  await client.followBusiness();
  return { client, input: {} };
}

export const contentSamples = {
  createContent: prepareCreation,
  createContentDraft: prepareCreation,
  updateContentDraft: prepareDraftEdit,
  publishContent: prepareDraftEdit,

  async updateContent(fixture) {
    const input = { contentId: await createDealId(fixture), body: "Same day.", redemptionLimit: 9 };
    return { client: fixture.owner, input };
  },

  async deleteContent(fixture) {
    return { client: fixture.owner, input: { contentId: await createDealId(fixture) } };
  },

  followBusiness: async (fixture) => ({ client: await createConsumer(fixture), input: {} }),
  unfollowBusiness: prepareFollower,
  listFollowedBusinesses: prepareFollower,
};
