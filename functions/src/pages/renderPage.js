import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { once } from "es-toolkit";
import { Eta } from "eta";
import { getAvatarTone, getInitials } from "../contracts/names.js";
import { getStylesheet } from "./inlineAssets.js";
import { getPageUrl } from "./pageUrls.js";

const eta = new Eta({
  views: fileURLToPath(new URL("templates", import.meta.url)),
  cache: true,
  rmWhitespace: true,
});

// Loaded on demand: only `servePages` needs the icons, and all functions share one module graph.
const getIconSet = once(() => createRequire(import.meta.url)("@iconify-json/ion/icons.json"));

function getIconMarkup(name) {
  const icon = getIconSet().icons[name];
  if (!icon) throw new Error(`Ionicons has no icon with name="${name}"`);
  return icon.body;
}

/** Returns the HTML of templates/`templateName`.eta, without the layout. */
export function renderTemplate(services, templateName, data) {
  return eta.render(templateName, {
    form: { values: {}, error: null },
    getUrl: (path) => getPageUrl(services, path),
    getAvatarTone,
    getIconMarkup,
    getInitials,
    // The icon and stars partials add to these sets, and the layout defines each entry once.
    usedIconNames: new Set(),
    usedStarValues: new Set(),
    ...data,
  });
}

/**
 * Returns the HTML of templates/`templateName`.eta inside the layout. `data` needs `title` and may
 * have `description` and `variant` ("form", "profile" or "widget"). See docs/pages.md.
 */
export function renderDocument(services, templateName, { variant = "form", ...data }) {
  const stylesheet = getStylesheet(variant);
  return renderTemplate(services, "layout", { ...data, variant, stylesheet, templateName });
}

/** Sends the result of `renderDocument`. `data` may also have `status`. */
export function renderPage(response, templateName, { status = 200, ...data }) {
  response.status(status).send(renderDocument(response.app.locals.services, templateName, data));
}

/** `data` is `{ status?, business?, icon, tone?, title, message, action?: { label, url } }`. */
export function renderMessagePage(response, data) {
  renderPage(response, "message", data);
}
