import fs from "node:fs";
import { BACKEND_PORTS } from "../lib/backend.js";
import { readJsonFile } from "../lib/files.js";
import { isPortInUse } from "../lib/network.js";
import { runCommand } from "../lib/runCommand.js";
import { runTask } from "../lib/runTask.js";
import { addIndexes } from "./compareIndexes.js";
import { INDEX_CONFIG_PATH, loadMissingIndexes, saveEmulatorUsageReport } from "./indexUsage.js";

await runCommand(async () => {
  if (await isPortInUse(BACKEND_PORTS.firestore)) await saveEmulatorUsageReport();

  const missingIndexes = loadMissingIndexes();
  const indexConfig = addIndexes(readJsonFile(INDEX_CONFIG_PATH), missingIndexes);
  fs.writeFileSync(INDEX_CONFIG_PATH, JSON.stringify(indexConfig));
  await runTask("Prettier", "prettier", ["--write", INDEX_CONFIG_PATH]);
  console.log(`Indexes added to firestore.indexes.json: ${missingIndexes.length}`);
});
