import fs from "node:fs";
import { resolveFromRoot } from "../lib/paths.js";

const WATCHED_DIRECTORIES = ["functions/src", "dev/backend", "dev/fakes"];
const DEBOUNCE_MS = 500;

function touchEntryPoint() {
  const now = new Date();
  fs.utimesSync(resolveFromRoot("dev/functions/index.js"), now, now);
}

/** The emulator watches only dev/functions, so a change to the code it imports is relayed there. */
export function watchFunctions() {
  let debounceTimer;
  for (const directory of WATCHED_DIRECTORIES) {
    const watcher = fs.watch(resolveFromRoot(directory), { recursive: true }, () => {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(touchEntryPoint, DEBOUNCE_MS);
    });
    watcher.on("error", (error) => console.error(`Watching ${directory} failed: ${error.message}`));
  }
}
