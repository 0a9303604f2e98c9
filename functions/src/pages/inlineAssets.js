import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { memoize } from "es-toolkit";

const STYLESHEET_NAMES_BY_VARIANT = {
  form: ["base", "page", "form"],
  profile: ["base", "page", "profile"],
  widget: ["base", "widget"],
};

/** HTML parsers drop CR, which would change the hash of inline content. */
function readSource(path) {
  return readFileSync(new URL(path, import.meta.url), "utf8").replaceAll("\r", "");
}

/** Returns the `content` to inline in a page and the Content-Security-Policy source that allows it. */
function createInlineAsset(content) {
  const hash = createHash("sha256").update(content).digest("base64");
  return { content, policySource: `'sha256-${hash}'` };
}

/** Returns the minified stylesheet of the pages of `variant`. */
export const getStylesheet = memoize((variant) => {
  // Loaded on demand: the native module would slow the cold start of every function.
  const { transform, Features } = createRequire(import.meta.url)("lightningcss");
  const sources = STYLESHEET_NAMES_BY_VARIANT[variant].map((name) =>
    readSource(`styles/${name}.css`),
  );
  const { code } = transform({
    filename: `${variant}.css`,
    code: Buffer.from(sources.join("")),
    minify: true,
    include: Features.MediaRangeSyntax, // Keeps `min-width`, which older Safari versions need.
  });
  return createInlineAsset(code.toString());
});

export const reportOpenedScript = createInlineAsset(readSource("scripts/reportOpened.js"));
