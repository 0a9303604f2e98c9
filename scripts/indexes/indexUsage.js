import fs from "node:fs";
import path from "node:path";
import { DEV_PROJECT_ID } from "../../dev/backend/addresses.js";
import { BACKEND_PORTS } from "../lib/backend.js";
import { CommandError } from "../lib/CommandError.js";
import { readJsonFile } from "../lib/files.js";
import { LOOPBACK_ADDRESS } from "../lib/network.js";
import { resolveFromRoot } from "../lib/paths.js";
import { addIndexes, findMissingIndexes, listRequiredIndexes } from "./compareIndexes.js";

export const INDEX_CONFIG_PATH = resolveFromRoot("firestore.indexes.json");

// The test harness saves one report here for each Firestore project that it creates.
const REPORT_DIRECTORY = resolveFromRoot(".cache/index-usage");

export function clearUsageReports() {
  fs.rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(REPORT_DIRECTORY, { recursive: true });
}

/** Saves the report of the project that the Functions emulator uses. */
export async function saveEmulatorUsageReport() {
  const origin = `http://${LOOPBACK_ADDRESS}:${BACKEND_PORTS.firestore}`;
  const database = `projects/${DEV_PROJECT_ID}/databases/(default)`;
  const url = `${origin}/emulator/v1/projects/${DEV_PROJECT_ID}:indexUsage?database=${database}`;
  const response = await fetch(url);
  if (!response.ok) throw new CommandError(`GET ${url} returned status ${response.status}.`);
  fs.mkdirSync(REPORT_DIRECTORY, { recursive: true });
  fs.writeFileSync(path.join(REPORT_DIRECTORY, `${DEV_PROJECT_ID}.json`), await response.text());
}

/** Returns the indexes that the saved reports require and firestore.indexes.json lacks. */
export function loadMissingIndexes() {
  const fileNames = fs.existsSync(REPORT_DIRECTORY) ? fs.readdirSync(REPORT_DIRECTORY) : [];
  const usageReports = fileNames.map((fileName) =>
    readJsonFile(path.join(REPORT_DIRECTORY, fileName)),
  );
  const requiredIndexes = listRequiredIndexes(usageReports);
  if (requiredIndexes.length === 0) {
    throw new CommandError(
      "The reports in .cache/index-usage list no query. A full `npm test` writes them.",
    );
  }
  return findMissingIndexes(readJsonFile(INDEX_CONFIG_PATH), requiredIndexes);
}

export function checkIndexes() {
  const missingIndexes = loadMissingIndexes();
  if (missingIndexes.length > 0) {
    const missingEntries = addIndexes({ indexes: [], fieldOverrides: [] }, missingIndexes);
    throw new CommandError(
      `firestore.indexes.json lacks these entries, which \`npm run indexes\` adds:\n${JSON.stringify(missingEntries, null, 2)}`,
    );
  }
}
