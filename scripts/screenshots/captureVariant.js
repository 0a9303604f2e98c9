import path from "node:path";

import { resolveFromRoot, ROOT_DIRECTORY } from "../lib/paths.js";
import { createSceneContext } from "./createSceneContext.js";
import { writeCompressedImage } from "./images.js";
import { callControl, loadPreview, waitForAnimations, waitForIdle } from "./previewPage.js";
import { DEFAULT_VARIANT_NAMES, VARIANTS } from "./variants.js";

const ACTION_TIMEOUT_MS = 20_000;
const MAX_LOG_LENGTH = 1200;
// Offline scenes and refused operations cause these on purpose.
const EXPECTED_ERROR_PATTERN =
  /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore|responded with a status of 4\d\d/;

/** Removes the bundle URL from stack frames, where it hides the function names. */
function formatError(message) {
  return message.replace(/ \(http\S+\.bundle\S+\)/g, "").slice(0, MAX_LOG_LENGTH);
}

async function openPage(browser, { viewport, deviceScaleFactor, colorScheme }, pageErrors) {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor,
    colorScheme,
    hasTouch: true,
    reducedMotion: "reduce",
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on("pageerror", (error) => pageErrors.add(`Page error: ${error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error" && !EXPECTED_ERROR_PATTERN.test(message.text())) {
      pageErrors.add(`Console error: ${message.text()}`);
    }
  });
  return page;
}

async function captureScene({ scene, page, backend, variantName, imagePath }) {
  await scene.show(await createSceneContext({ scene, page, backend, variantName }));
  if (!scene.isLoadingState) await waitForIdle(page);
  // A pointer that rests on a control would show a hover style, which a phone never does.
  await page.mouse.move(0, 0);
  await waitForAnimations(page);
  await page.screenshot({
    path: imagePath,
    fullPage: Boolean(scene.isWebPage) && !scene.isViewportOnly,
  });

  const [publishedVariantName] = scene.variants ?? DEFAULT_VARIANT_NAMES;
  if (scene.isPublished && variantName === publishedVariantName) {
    await writeCompressedImage(imagePath, resolveFromRoot("docs/screenshots", `${scene.name}.png`));
  }
}

/** Captures `scenes` in one variant. App scenes share one page, so the bundle loads once. */
export async function captureVariant({ browser, backend, scenes, variantName }) {
  const variant = VARIANTS[variantName];
  const pageErrors = new Set();
  const imagePaths = [];
  const failures = [];
  let previewPage = null;

  async function getPreviewPage() {
    if (previewPage) {
      await previewPage.unrouteAll({ behavior: "ignoreErrors" });
      await previewPage.context().setOffline(false);
      await callControl(previewPage, "resetApp");
    } else {
      previewPage = await openPage(browser, variant, pageErrors);
      await loadPreview(previewPage, variant);
    }
    return previewPage;
  }

  for (const scene of scenes) {
    const imagePath = resolveFromRoot("screenshots", variantName, `${scene.name}.png`);
    let page;
    try {
      page = await (scene.isWebPage ? openPage(browser, variant, pageErrors) : getPreviewPage());
      await captureScene({ scene, page, backend, variantName, imagePath });
      if (scene.isErrorExpected) pageErrors.clear();
      imagePaths.push(imagePath);
      console.log(path.relative(ROOT_DIRECTORY, imagePath));
      if (pageErrors.size > 0) failures.push(`${variantName}/${scene.name}`);
    } catch (error) {
      failures.push(`${variantName}/${scene.name}`);
      console.error(`FAILED ${variantName}/${scene.name}: ${formatError(error.message)}`);
      const failurePath = resolveFromRoot(
        "screenshots",
        variantName,
        "failed",
        `${scene.name}.png`,
      );
      await page?.screenshot({ path: failurePath }).then(
        () => console.error(`  Last state: ${path.relative(ROOT_DIRECTORY, failurePath)}`),
        (captureError) => console.error(`  No screenshot: ${captureError.message}`),
      );
      // The app's state is unknown after a failure, so the next scene loads it again.
      if (!scene.isWebPage) {
        await previewPage?.close();
        previewPage = null;
      }
    }
    if (scene.isWebPage) await page?.close();
    pageErrors.forEach((message) => console.error(`  ${formatError(message)}`));
    pageErrors.clear();
  }

  await previewPage?.close();
  return { imagePaths, failures };
}
