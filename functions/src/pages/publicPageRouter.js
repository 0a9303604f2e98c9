import { CATEGORY_LABELS } from "../contracts/categories.js";
import { formatPhone } from "../contracts/contacts.js";
import { truncateText } from "../contracts/text.js";
import { loadBusinessScope } from "../core/businessScope.js";
import {
  listApprovedReviews,
  loadPublicRating,
  loadPublicReviewPage,
} from "../reviews/publicReviews.js";
import { createRouter } from "./createRouter.js";
import { widgetStylesheet } from "./inlineAssets.js";
import { publicPageSections } from "./publicPageSections.js";
import { renderPage } from "./renderPage.js";
import { setWidgetHeaders } from "./securityHeaders.js";

const WIDGET_REVIEW_COUNT = 3;
const WIDGET_TEXT_LENGTH = 160;

async function loadSections(scope, { isFirstPage }) {
  const sections = await Promise.all(
    publicPageSections
      .filter(({ slot }) => isFirstPage || slot === "headline")
      .map(async ({ load, ...section }) => ({ ...section, data: await load(scope) })),
  );
  return sections.filter(({ data }) => data);
}

export function createPublicPageRouter(services) {
  const router = createRouter();

  router.get("/b/:businessId", async (request, response) => {
    const scope = await loadBusinessScope({ services }, request.params.businessId);
    const { business } = scope;
    const cursor = request.query.after;
    const isFirstPage = !cursor;
    const [rating, reviewPage, sections] = await Promise.all([
      loadPublicRating(scope),
      loadPublicReviewPage(scope, cursor),
      loadSections(scope, { isFirstPage }),
    ]);
    const subtitle = [CATEGORY_LABELS[business.category], business.townName]
      .filter(Boolean)
      .join(" · ");
    // Revalidated on every visit, so that new stars and hidden text take effect at once.
    response.set("Cache-Control", "no-cache");
    renderPage(response, "business", {
      variant: "profile",
      title: business.name,
      description: subtitle,
      business,
      subtitle,
      phoneText: formatPhone(business.phone, business.countryCode),
      rating,
      ...reviewPage,
      sections,
      isFirstPage,
    });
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
      stylesheet: widgetStylesheet,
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
