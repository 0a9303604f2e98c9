import fs from "node:fs";
import path from "node:path";
import { EXPO_ENVIRONMENT } from "../lib/expo.js";
import { readJsonFile } from "../lib/files.js";
import { resolveFromRoot } from "../lib/paths.js";
import { runTask } from "../lib/runTask.js";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = resolveFromRoot("dist");

/**
 * Exports the production entry point to dist/ as Hermes bytecode with source maps.
 *
 * @returns {Promise<{ platform: string, byteCount: number, sourcePaths: string[] }[]>}
 */
export async function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runTask(
    "expo export",
    "expo",
    ["export", ...platformArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
    { env: EXPO_ENVIRONMENT },
  );

  const { fileMetadata } = readJsonFile(path.join(OUTPUT_DIRECTORY, "metadata.json"));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    return {
      platform,
      byteCount: fs.statSync(bundlePath).size,
      sourcePaths: readJsonFile(`${bundlePath}.map`).sources,
    };
  });
}
