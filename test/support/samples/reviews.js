import { toDateTime } from "sentby-functions/contracts/formatting.js";
import { BUSINESS_INPUT } from "../fixtures.js";
import { createConsumer, createCustomerId } from "./sampleRecords.js";

const REVIEW_TEXT = "On time and tidy.";

/** Also resets the daily message count, which would otherwise limit repeated calls. */
async function createRecipientId(fixture) {
  const { firestore, clock } = fixture.services;
  const dayKey = toDateTime(clock.getNow(), BUSINESS_INPUT.timeZone).toISODate();
  await firestore.doc(`businesses/${fixture.businessId}/dailyMessageCounts/${dayKey}`).delete();
  return createCustomerId(fixture);
}

async function createRequestId(fixture, options) {
  const input = { customerId: await createRecipientId(fixture), channel: "email", ...options };
  return (await fixture.owner.sendReviewRequest(input)).requestId;
}

function createReviewSample(fields) {
  return async ({ owner, addReview }) => {
    const review = await addReview({ stars: 4, text: REVIEW_TEXT });
    return { client: owner, input: { reviewId: review.id, ...fields } };
  };
}

export const reviewSamples = {
  async sendReviewRequest(fixture) {
    const input = { customerId: await createRecipientId(fixture), channel: "email" };
    return { client: fixture.owner, input };
  },

  async sendBulkReviewRequests(fixture) {
    const customerIds = [await createRecipientId(fixture), await createCustomerId(fixture)];
    return { client: fixture.owner, input: { customerIds, channel: "email" } };
  },

  async reportOwnPhoneSend(fixture) {
    const requestId = await createRequestId(fixture, { fromOwnPhone: true });
    return { client: fixture.owner, input: { requestId, wasSent: true } };
  },

  async cancelReviewRequest(fixture) {
    return { client: fixture.owner, input: { requestId: await createRequestId(fixture) } };
  },

  async updateRequestMessage({ owner }) {
    return { client: owner, input: { message: "Hi {first name}, how did we do?" } };
  },

  async leaveReview(fixture) {
    return { client: await createConsumer(fixture), input: { stars: 5, text: REVIEW_TEXT } };
  },

  approveReviewText: createReviewSample(),
  hideReviewText: createReviewSample({ reason: "private_details" }),
  reportReview: createReviewSample({ reason: "spam", details: "An advert." }),
  saveReviewReply: createReviewSample({ text: "Thank you!" }),

  async deleteReviewReply(fixture) {
    const { client, input } = await reviewSamples.saveReviewReply(fixture);
    await client.saveReviewReply(input);
    return { client, input: { reviewId: input.reviewId } };
  },
};
