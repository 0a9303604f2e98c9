import { getPublicPageUrl } from "./webLinks.js";

export function getWidgetUrl(pagesBaseUrl, businessId) {
  return `${getPublicPageUrl(pagesBaseUrl, businessId)}/widget`;
}

/** Returns the HTML that a business pastes into its own website. */
export function buildEmbedCode(pagesBaseUrl, businessId) {
  const url = getWidgetUrl(pagesBaseUrl, businessId);
  return `<iframe src="${url}" title="Customer reviews" width="100%" height="380" loading="lazy" style="border:0"></iframe>`;
}
