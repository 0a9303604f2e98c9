import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { once } from "es-toolkit";
import { Eta } from "eta";
import { getAvatarTone, getInitials } from "../contracts/names.js";
import { pageStylesheet } from "./inlineAssets.js";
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

/**
 * Sends templates/`templateName`.eta inside the layout. `data` needs `title` and may have `status`,
 * `description` and `variant` ("form" or "profile"). See docs/pages.md.
 */
export function renderPage(response, templateName, { status = 200, ...data }) {
  const { services } = response.app.locals;
  const html = eta.render("layout", {
    variant: "form",
    stylesheet: pageStylesheet,
    form: { values: {}, error: null },
    getUrl: (path) => getPageUrl(services, path),
    getAvatarTone,
    getIconMarkup,
    getInitials,
    // The icon partial adds to this set, and the layout defines each icon in it once.
    usedIconNames: new Set(),
    templateName,
    ...data,
  });
  response.status(status).type("html").send(html);
}

/** `data` is `{ status?, business?, icon, tone?, title, message, action?: { label, url } }`. */
export function renderMessagePage(response, data) {
  renderPage(response, "message", data);
}
