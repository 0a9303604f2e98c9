import { METRO_PORTS } from "../dev/metro.js";
import { LOOPBACK_ADDRESS } from "../lib/network.js";

const PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${METRO_PORTS.preview}`;
const BUNDLE_TIMEOUT_MS = 240_000;
export const LOADING_SELECTOR = '[aria-busy="true"]:visible';
const ANIMATION_DURATION_MS = 400;

/** Calls a method of dev/preview/createPreviewControls.js in the page. */
export function callControl(page, methodName, ...parameters) {
  return page.evaluate(
    ([name, values]) => globalThis.previewControls[name](...values),
    [methodName, parameters],
  );
}

export async function loadPreview(page, { insets }) {
  // Without a connection to Metro, an edit to the source cannot reload the page mid-scene.
  await page.routeWebSocket(`ws://${LOOPBACK_ADDRESS}:${METRO_PORTS.preview}/**`, () => {});
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", { insets });

  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: BUNDLE_TIMEOUT_MS }),
    page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok()) {
    const { message } = await (await fetch(bundleResponse.url())).json();
    throw new Error(`Metro returned HTTP ${bundleResponse.status()} for the bundle: ${message}`);
  }
  await page.waitForFunction(() => globalThis.previewControls);
}

export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Waits until no skeleton or spinner is visible and every font and image has loaded. */
export async function waitForIdle(page) {
  await waitForAnimations(page);
  await page.locator(LOADING_SELECTOR).first().waitFor({ state: "detached" });
  await page.waitForFunction(() => {
    // A lazy image outside the viewport would never load, and a full-page capture includes it.
    for (const image of document.images) image.loading = "eager";
    return (
      document.fonts.status === "loaded" && [...document.images].every(({ complete }) => complete)
    );
  });
}
