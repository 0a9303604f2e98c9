import { getContentPagePath } from "../contracts/content.js";
import { formatContentCaption } from "../contracts/contentLabels.js";
import { getPageUrl } from "../pages/pageUrls.js";
import { renderMessagePage } from "../pages/renderPage.js";

const CLOSED_DEAL_PAGES = {
  deal_unavailable: { status: 404, icon: "pricetag-outline", title: "We can’t find that deal" },
  deal_ended: { status: 410, icon: "time-outline", title: "This deal is over" },
  redemption_limit_reached: { status: 410, icon: "pricetag-outline", title: "None left" },
};

export function getDealPath(businessId, contentId) {
  return getContentPagePath(businessId, { id: contentId, type: "deal" });
}

/** Returns the fields of `deal` that pages show. */
export function buildPublicDeal({ business, now }, deal) {
  const { title, body, photoUrl, dealTerms } = deal;
  const caption = formatContentCaption(deal, business.timeZone, now);
  return { title, body, photoUrl, dealTerms, caption };
}

/** Sends a message page whose action, by default, leads to the business's public page. */
export function renderDealMessage(response, { services, business }, page) {
  const action = { label: `See ${business.name}`, url: getPageUrl(services, `/b/${business.id}`) };
  renderMessagePage(response, { business, tone: "warning", action, ...page });
}

export function renderClosedDeal(response, scope, { reason, message }) {
  renderDealMessage(response, scope, { ...CLOSED_DEAL_PAGES[reason], message });
}
