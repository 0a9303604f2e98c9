const DOMAIN_PATTERN = /^([\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+$/u;
const GOOGLE_DOMAIN = String.raw`google\.(com|ca|ie|co\.uk|com\.au|co\.nz)`;

// Paths are listed too, because Google's hosts also serve redirects to any site, such as /url.
const GOOGLE_REVIEW_URL_PATTERNS = [
  String.raw`g\.page/.`,
  String.raw`g\.co/kgs/.`,
  String.raw`maps\.app\.goo\.gl/\w`,
  String.raw`goo\.gl/maps/.`,
  String.raw`search\.google\.com/local/(writereview|reviews)\b`,
  String.raw`(www\.|maps\.)?${GOOGLE_DOMAIN}/maps/place/.`,
  String.raw`(www\.|maps\.)?${GOOGLE_DOMAIN}/(maps/?)?\?(.*&)?cid=\d`,
  String.raw`(www\.)?${GOOGLE_DOMAIN}/search\?.*#lrd=`,
].map((pattern) => new RegExp(`^https://${pattern}`));

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns the http or https address in `text`, or null. Without a scheme, it gets https. */
export function normalizeWebUrl(text) {
  // Google's Share button copies a sentence before the link.
  const address = text.match(/(?:^|[\s<])(https?:\/\/.*)/i)?.[1] ?? `https://${text}`;
  const url = /\s/.test(address) ? null : parseUrl(address.replace(/[.,;>]+$/, ""));
  const isValid = url && DOMAIN_PATTERN.test(url.hostname) && !url.username && !url.password;
  return isValid ? url.href : null;
}

/** Returns the https link to a Google review form or listing in `text`, or null. */
export function normalizeGoogleReviewUrl(text) {
  const url = normalizeWebUrl(text);
  return url && GOOGLE_REVIEW_URL_PATTERNS.some((pattern) => pattern.test(url)) ? url : null;
}

/** "example.com/about" */
export function formatWebUrl(url) {
  return url.replace(/^https?:\/\/(www\.)?|[?#].*/g, "").replace(/\/$/, "");
}

export function getPublicPageUrl(pagesBaseUrl, businessId) {
  return `${pagesBaseUrl}/b/${businessId}`;
}
