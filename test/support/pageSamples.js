import { randomUUID } from "node:crypto";
import { createToken } from "sentby-functions/core/crypto.js";
import { completeClaim, sendClaimCode } from "sentby-functions/redemptions/webClaims.js";
import { submitReview } from "sentby-functions/reviews/submitReview.js";
import { SAMPLE_JPEG_BASE64 } from "../../dev/fakes/app/sampleImages.js";
import { createUniqueEmail } from "./fixtures.js";
import { getLatestCode } from "./oneTimeCodes.js";
import { getLastOptOutUrl } from "./requests.js";
import { createReviewLink } from "./reviewLinks.js";
import { createReferralToken } from "./samples/customers.js";
import { joinGroup } from "./team.js";

export const INJECTED_TAG = "<x-injected>";

/** Every user-supplied field of the samples has this value. */
export const MARKUP_TEXT = `"'></textarea>${INJECTED_TAG}\r\nBcc: other@example.com`;

async function createMessagedLink({ owner, addCustomer }) {
  const customer = await addCustomer({ name: MARKUP_TEXT, email: createUniqueEmail() });
  return createReviewLink(owner, { customer, channel: "email" });
}

function createReviewFields() {
  const textFields = { text: MARKUP_TEXT, referrerText: MARKUP_TEXT, customerName: MARKUP_TEXT };
  return { stars: "4", ...textFields, submissionKey: createToken() };
}

async function prepareReviewForm(fixture) {
  const { token } = await createMessagedLink(fixture);
  return { params: { token }, fields: createReviewFields() };
}

async function prepareOptOut(fixture) {
  await createMessagedLink(fixture);
  return { params: { token: getLastOptOutUrl(fixture.services.mailer).split("/").pop() } };
}

async function prepareReferralForm(fixture) {
  const fields = { name: MARKUP_TEXT, contact: createUniqueEmail(), message: MARKUP_TEXT };
  return { params: { token: await createReferralToken(fixture, MARKUP_TEXT) }, fields };
}

async function createMarkupContent({ owner }, fields) {
  const textFields = { title: MARKUP_TEXT, body: MARKUP_TEXT, dealTerms: MARKUP_TEXT };
  return (await owner.createContent({ type: "deal", ...textFields, ...fields })).contentId;
}

async function prepareDealForm(fixture) {
  const fields = { name: MARKUP_TEXT, contact: createUniqueEmail() };
  return { params: { contentId: await createMarkupContent(fixture) }, fields };
}

async function prepareDealVerification(fixture) {
  const { params, fields } = await prepareDealForm(fixture);
  await sendClaimCode(fixture.services, { ...params, ...fields });
  const proof = { code: getLatestCode(fixture.services.mailer), submissionKey: createToken() };
  return { params, fields: { ...fields, ...proof } };
}

const DEAL_PATH = "/b/:businessId/deals/:contentId";

/**
 * Maps every route of the pages app to `async prepare(fixture)`, which returns the `params` (besides
 * `businessId`), `query` and form `fields` of a request that succeeds. `fixture` is a result of
 * `createMarkupFixture`.
 */
export const pageSamples = {
  "GET /b/:businessId": async () => ({ query: { after: "" } }),
  "GET /b/:businessId/widget": async () => ({}),
  "GET /g/:groupId": async ({ groupId, businessId }) => ({
    params: { groupId },
    query: { from: businessId },
  }),
  "GET /i/:businessId/:imageId": async ({ getBusiness }) => ({
    params: { imageId: (await getBusiness()).logoImageId },
  }),

  "GET /r/:token": prepareReviewForm,
  "POST /r/:token": prepareReviewForm,
  "POST /r/:token/opened": prepareReviewForm,
  async "POST /r/:token/referral-link"(fixture) {
    const { params, fields } = await prepareReviewForm(fixture);
    await submitReview(fixture.services, params.token, fields);
    return { params, fields: { submissionKey: fields.submissionKey } };
  },

  "GET /u/:businessId/:token": prepareOptOut,
  "POST /u/:businessId/:token": prepareOptOut,

  "GET /f/:token": prepareReferralForm,
  "POST /f/:token": prepareReferralForm,
  "GET /f/:token/share": prepareReferralForm,

  [`GET ${DEAL_PATH}`]: prepareDealForm,
  [`POST ${DEAL_PATH}`]: prepareDealForm,
  [`GET ${DEAL_PATH}/resend`]: prepareDealForm,
  [`POST ${DEAL_PATH}/resend`]: prepareDealForm,
  [`GET ${DEAL_PATH}/verify`]: prepareDealForm,
  [`POST ${DEAL_PATH}/verify`]: prepareDealVerification,
  async "GET /d/:token"(fixture) {
    const { services, businessId } = fixture;
    const { params, fields } = await prepareDealVerification(fixture);
    return {
      params: {
        token: await completeClaim(services, { businessId, ...params, ...fields }, fields),
      },
    };
  },

  async "POST /billing/webhook"({ businessId, services }) {
    const occurredAt = services.clock.getNow().getTime();
    const event = { eventId: randomUUID(), status: "active", occurredAt, billingCustomerId: "c1" };
    return { fields: { businessId, ...event }, isJson: true };
  },
};

/** Creates a business whose public page has `MARKUP_TEXT` in every section and field. */
export async function createMarkupFixture(backend) {
  const profile = { name: MARKUP_TEXT, townName: MARKUP_TEXT, address: MARKUP_TEXT };
  const fixture = await backend.createEmptyBusinessFixture({
    ...profile,
    logoBase64: SAMPLE_JPEG_BASE64,
  });
  const { owner } = fixture;
  await owner.setDisplayName({ displayName: MARKUP_TEXT });
  await owner.updateBusinessProfile({
    description: MARKUP_TEXT,
    website: `example.com/"'>${INJECTED_TAG}a`,
  });
  await owner.updateRequestMessage({ message: MARKUP_TEXT });
  const { id: reviewId } = await fixture.addReview({
    customerName: MARKUP_TEXT,
    text: MARKUP_TEXT,
  });
  await owner.approveReviewText({ reviewId });
  await owner.saveReviewReply({ reviewId, text: MARKUP_TEXT });
  await createMarkupContent(fixture);
  await createMarkupContent(fixture, { type: "post" });
  const groupId = await fixture.addGroup({
    name: MARKUP_TEXT,
    townName: MARKUP_TEXT,
    description: MARKUP_TEXT,
  });
  await joinGroup(fixture, owner, groupId);
  return { ...fixture, groupId };
}
