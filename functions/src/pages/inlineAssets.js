import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

/** Returns the `content` to inline in a page and the Content-Security-Policy source that allows it. */
function loadInlineAsset(...paths) {
  const content = paths
    .map((path) => readFileSync(new URL(path, import.meta.url), "utf8"))
    .join("")
    .replace(/^\s+|\r/gm, "") // HTML parsers drop CR, which would change the hash.
    .replace(/(?<=[{;}])\n/g, "");
  const hash = createHash("sha256").update(content).digest("base64");
  return { content, policySource: `'sha256-${hash}'` };
}

export const pageStylesheet = loadInlineAsset("styles/base.css", "styles/page.css");
export const widgetStylesheet = loadInlineAsset("styles/base.css", "styles/widget.css");
export const reportOpenedScript = loadInlineAsset("scripts/reportOpened.js");
