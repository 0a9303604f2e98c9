import { formatPhone } from "../contracts/contacts.js";
import { getFirstName } from "../contracts/names.js";
import { getClientAddress } from "../core/rateLimits.js";
import { createPermissionRefusal } from "../core/refusals.js";
import { runTransaction } from "../core/transactions.js";
import { createRouter } from "../pages/createRouter.js";
import { renderRefusedForm } from "../pages/errorPages.js";
import { getPageUrl } from "../pages/pageUrls.js";
import { renderMessagePage, renderPage } from "../pages/renderPage.js";
import { setTokenPageHeaders } from "../pages/securityHeaders.js";
import { loadPublicRating } from "../reviews/publicReviews.js";
import { findPostedReview } from "../reviews/submitReview.js";
import { findOrCreateReferralLink, loadReferralScope } from "./referralLinks.js";
import { submitLead } from "./submitLead.js";

async function createReviewerLink(scope, reviewToken, submissionKey) {
  const submission = await findPostedReview(scope, reviewToken, submissionKey);
  if (!submission) {
    throw createPermissionRefusal("Only the person who wrote the review can create this link.");
  }
  const { business, review } = submission;
  return findOrCreateReferralLink({ ...scope, business }, review.customerId);
}

async function loadFriendPage(services, token) {
  const scope = await loadReferralScope({ services }, token);
  const { business, referrer } = scope;
  const referrerFirstName = getFirstName(referrer.name);
  return {
    title: `${referrerFirstName} recommends ${business.name}`,
    description: "Leave your number or email, and they’ll get in touch.",
    business,
    token,
    referrerFirstName,
    rating: await loadPublicRating(scope),
    phoneText: formatPhone(business.phone, business.countryCode),
  };
}

export function createReferralLinkRouter(services) {
  const router = createRouter();
  router.use("/f", setTokenPageHeaders);

  router.post("/r/:token/referral-link", setTokenPageHeaders, async (request, response) => {
    const token = await runTransaction({ services }, (scope) =>
      createReviewerLink(scope, request.params.token, request.body.submissionKey),
    );
    response.redirect(303, getPageUrl(services, `/f/${token}/share`));
  });

  router.get("/f/:token/share", async ({ params: { token } }, response) => {
    const { business, referrer } = await loadReferralScope({ services }, token);
    const url = getPageUrl(services, `/f/${token}`);
    renderPage(response, "referralShare", {
      title: "Your link is ready",
      business,
      referrerFirstName: getFirstName(referrer.name),
      url,
      encodedSubject: encodeURIComponent(`I recommend ${business.name}`),
      encodedBody: encodeURIComponent(
        `I recommend ${business.name}. You can reach them here: ${url}`,
      ),
    });
  });

  router.get("/f/:token", async ({ params: { token } }, response) => {
    renderPage(response, "referralForm", await loadFriendPage(services, token));
  });

  router.post("/f/:token", async (request, response) => {
    const { token } = request.params;
    const page = await loadFriendPage(services, token);
    const { business } = page;
    const clientAddress = getClientAddress(request, services.settings.pagesProxyCount);
    try {
      await submitLead(services, { token, fields: request.body, clientAddress });
    } catch (error) {
      return renderRefusedForm(response, "referralForm", page, error);
    }
    renderMessagePage(response, {
      business,
      icon: "checkmark",
      tone: "success",
      title: "Request sent",
      message: `${business.name} has your details and knows that ${page.referrerFirstName} sent you.`,
      action: { label: `See ${business.name}`, url: getPageUrl(services, `/b/${business.id}`) },
    });
  });

  return router;
}
