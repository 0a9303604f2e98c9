import { formatPhone } from "../contracts/contacts.js";
import { getOpenStatus } from "../contracts/openingHours.js";
import { truncateText } from "../contracts/text.js";
import { loadBusinessScope } from "../core/businessScope.js";
import { listApprovedReviews, loadPublicRating } from "../reviews/publicReviews.js";
import { createRouter } from "./createRouter.js";
import { formatBusinessSubtitle } from "./formatBusinessSubtitle.js";
import { getPageUrl } from "./pageUrls.js";
import { findContinuedSection, loadSections } from "./publicPageSections.js";
import { renderPage } from "./renderPage.js";
import { renderPublicPage } from "./renderPublicPage.js";
import { setWidgetHeaders } from "./securityHeaders.js";

const WIDGET_REVIEW_COUNT = 3;
const WIDGET_TEXT_LENGTH = 160;

async function loadPublicPage(scope, query) {
  const { services, business, now } = scope;
  const [rating, sections] = await Promise.all([
    loadPublicRating(scope),
    loadSections(scope, query),
  ]);
  return {
    variant: "profile",
    title: business.name,
    description: formatBusinessSubtitle(business),
    business,
    pageUrl: getPageUrl(services, `/b/${business.id}`),
    openStatus: getOpenStatus(business, now),
    phoneText: formatPhone(business.phone, business.countryCode),
    rating,
    sections,
    isFirstPage: !findContinuedSection(query),
  };
}

export function createPublicPageRouter(services) {
  const router = createRouter();

  router.get("/b/:businessId", async (request, response) => {
    const scope = await loadBusinessScope({ services }, request.params.businessId);
    const page = await loadPublicPage(scope, request.query);
    // Revalidated on every visit, so that new stars and hidden text take effect at once.
    response.set("Cache-Control", "no-cache").send(renderPublicPage(services, page));
  });

  router.get("/b/:businessId/widget", setWidgetHeaders, async (request, response) => {
    const scope = await loadBusinessScope({ services }, request.params.businessId);
    const [rating, reviews] = await Promise.all([
      loadPublicRating(scope),
      listApprovedReviews(scope, WIDGET_REVIEW_COUNT),
    ]);
    response.set({ "Cache-Control": "public, max-age=60", "X-Robots-Tag": "noindex" });
    renderPage(response, "widget", {
      variant: "widget",
      title: `Reviews of ${scope.business.name}`,
      business: scope.business,
      rating,
      reviews: reviews.map((review) => ({
        ...review,
        text: truncateText(review.text, WIDGET_TEXT_LENGTH),
        replyText: null,
      })),
    });
  });

  return router;
}
