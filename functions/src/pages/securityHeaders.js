import helmet from "helmet";
import { getStylesheet, reportOpenedScript } from "./inlineAssets.js";

function getPagesOrigin(request) {
  return new URL(request.app.locals.services.settings.pagesBaseUrl).origin;
}

function listStyleSources(...variants) {
  return variants.map((variant) => () => getStylesheet(variant).policySource);
}

const ownSources = ["'self'", getPagesOrigin];
const denyingDirectives = { defaultSrc: "'none'", baseUri: "'none'", formAction: "'none'" };

export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      ...denyingDirectives,
      styleSrc: listStyleSources("form", "profile"),
      scriptSrc: reportOpenedScript.policySource,
      imgSrc: ownSources,
      connectSrc: ownSources,
      formAction: ownSources,
      frameAncestors: "'none'",
    },
  },
  referrerPolicy: { policy: "no-referrer" },
  xFrameOptions: { action: "deny" },
});

const setWidgetPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: { ...denyingDirectives, styleSrc: listStyleSources("widget") },
});

/** Replaces the headers that forbid framing. The widget has no script and no form to abuse. */
export function setWidgetHeaders(request, response, next) {
  response.removeHeader("X-Frame-Options");
  response.set("Cross-Origin-Resource-Policy", "cross-origin");
  setWidgetPolicy(request, response, next);
}

/** For a page whose URL is a secret or whose content is personal. */
export function setTokenPageHeaders(request, response, next) {
  response.set({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex, nofollow" });
  next();
}
