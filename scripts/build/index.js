import { CommandError } from "../lib/CommandError.js";
import { runCommand } from "../lib/runCommand.js";
import { exportBundles } from "./bundles.js";
import { findForbiddenSources } from "./findForbiddenSources.js";

await runCommand(async () => {
  console.log("Exporting the iOS and Android bundles to dist/...");
  for (const { platform, byteCount, sourcePaths } of await exportBundles()) {
    const forbiddenSources = findForbiddenSources(sourcePaths);
    if (forbiddenSources.length > 0) {
      throw new CommandError(
        `The ${platform} bundle contains development, test or server code:\n${forbiddenSources.join("\n")}`,
      );
    }
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  }
});
