import path from "node:path";

import { InvalidArgumentError, program } from "commander";
import { chromium } from "playwright-core";

import { createDevBackend } from "../../dev/backend/createDevBackend.js";
import { CommandError } from "../lib/CommandError.js";
import { ROOT_DIRECTORY } from "../lib/paths.js";
import { findChromiumPath } from "../lib/prerequisites.js";
import { runCommand } from "../lib/runCommand.js";
import { captureVariant } from "./captureVariant.js";
import { ensureServers } from "./ensureServers.js";
import { writeContactSheets } from "./images.js";
import { loadScenes } from "./loadScenes.js";
import { DEFAULT_VARIANT_NAMES, VARIANTS } from "./variants.js";

function parseVariantNames(text) {
  const variantNames = text.split(",");
  if (!variantNames.every((variantName) => variantName in VARIANTS)) {
    throw new InvalidArgumentError(`Expected any of: ${Object.keys(VARIANTS).join(", ")}.`);
  }
  return variantNames;
}

const options = program
  .name("npm run screenshots --")
  .option("--only <substring...>", "capture the scenes whose name or file name contains one")
  .option("--variant <names>", "comma-separated variants", parseVariantNames, DEFAULT_VARIANT_NAMES)
  .option("--sheet", "also tile the screenshots into contact sheets of 4")
  .parse()
  .opts();

async function printContactSheets(imagePaths, { viewport }) {
  const isLandscape = viewport.width > viewport.height;
  for (const { sheetPath, names } of await writeContactSheets(imagePaths, { isLandscape })) {
    console.log(`Sheet ${path.relative(ROOT_DIRECTORY, sheetPath)}: ${names.join(", ")}`);
  }
}

await runCommand(async () => {
  const executablePath = findChromiumPath();
  const { scenes, failures } = await loadScenes(options.only);
  if (scenes.length === 0) throw new CommandError(`No scene matches --only ${options.only}.`);

  await ensureServers();
  const backend = createDevBackend();
  // runCommand handles signals, so that it can stop the servers before the process exits.
  const browser = await chromium.launch({ executablePath, handleSIGINT: false });

  for (const variantName of options.variant) {
    const result = await captureVariant({
      browser,
      backend,
      variantName,
      scenes: scenes.filter(({ variants }) => variants?.includes(variantName) ?? true),
    });
    failures.push(...result.failures);
    if (options.sheet) await printContactSheets(result.imagePaths, VARIANTS[variantName]);
  }

  await browser.close();
  await backend.close();
  if (failures.length > 0) throw new CommandError(`Failures or errors in: ${failures.join(", ")}`);
});
