import { completeClaim, sendClaimCode } from "sentby-functions/redemptions/webClaims.js";
import { createDealFixture } from "../../../test/support/deals.js";
import { createFixtures, createUniqueEmail } from "../../../test/support/fixtures.js";
import { createReferralFixture } from "../../../test/support/leads.js";
import { getLatestCode } from "../../../test/support/oneTimeCodes.js";
import { PHONE_ONLY } from "../sceneHelpers.js";

async function submitForm(page, buttonName) {
  const button = page.getByRole("button", { name: buttonName });
  await Promise.all([page.waitForEvent("load"), button.click()]);
}

function createDeal(backend) {
  return createDealFixture(createFixtures(backend), {
    body: "Slow sink or tub? We clear it the same week and leave the room clean.",
    dealTerms: "One per household. Not valid with other offers.",
    redemptionLimit: 20,
    endsAt: new Date().setUTCHours(21 * 24 + 1, 0, 0, 0),
  });
}

async function openDeal({ page, backend, pagesBaseUrl }) {
  const { businessId, contentId } = await createDeal(backend);
  await page.goto(`${pagesBaseUrl}/b/${businessId}/deals/${contentId}`);
}

/** Claims a new deal, runs `operationName` on its redemption if given, and opens the code's page. */
async function openCode({ page, backend, pagesBaseUrl }, operationName) {
  const { services } = backend;
  const { owner, businessId, contentId, listRecords } = await createDeal(backend);
  const claim = { businessId, contentId, name: "Nina Brooks", contact: createUniqueEmail() };
  await sendClaimCode(services, claim, "127.0.0.1");
  const proof = { code: getLatestCode(services.mailer), submissionKey: "screenshot" };
  const token = await completeClaim(services, claim, proof);
  const [{ id: redemptionId }] = await listRecords("redemptions");
  if (operationName) await owner[operationName]({ redemptionId });
  await page.goto(`${pagesBaseUrl}/d/${token}`);
}

async function openReferralLink({ page, backend, pagesBaseUrl }, suffix = "") {
  const fixture = await createReferralFixture(backend);
  await fixture.addReview({ customer: fixture.referrer });
  await page.goto(`${pagesBaseUrl}/f/${fixture.token}${suffix}`);
}

const scenes = [
  { name: "web-deal", show: openDeal },
  {
    name: "web-deal-verification",
    variants: PHONE_ONLY,
    async show(context) {
      const { page } = context;
      await openDeal(context);
      await page.getByLabel("Your full name").fill("Nina Brooks");
      await page.getByLabel("Email or mobile number").fill(createUniqueEmail());
      await submitForm(page, "Get deal");
    },
  },
  { name: "web-deal-code", show: openCode },
  {
    name: "web-deal-used",
    variants: PHONE_ONLY,
    show: (context) => openCode(context, "confirmRedemption"),
  },
  {
    name: "web-referral-share",
    variants: PHONE_ONLY,
    show: (context) => openReferralLink(context, "/share"),
  },
  { name: "web-referral", show: openReferralLink },
  {
    name: "web-referral-sent",
    variants: PHONE_ONLY,
    async show(context) {
      const { page } = context;
      await openReferralLink(context);
      await page.getByLabel("Your full name").fill("Nina Brooks");
      await page.getByLabel("Email or phone number").fill("503 555 0171");
      await submitForm(page, "Ask to be contacted");
    },
  },
];

export default scenes.map((scene) => ({ login: null, isWebPage: true, ...scene }));
