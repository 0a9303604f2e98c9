import { METRO_PORTS } from "../dev/metro.js";
import { BACKEND_PORTS } from "../lib/backend.js";
import { CommandError } from "../lib/CommandError.js";
import { isPortInUse } from "../lib/network.js";
import { startServer } from "../lib/startServer.js";

/** Uses the servers of a running `npm run dev`, or starts them until this command exits. */
export async function ensureServers() {
  const isPreviewRunning = await isPortInUse(METRO_PORTS.preview);
  const isBackendRunning = await isPortInUse(BACKEND_PORTS.firestore);
  if (isPreviewRunning && isBackendRunning) return;
  if (isPreviewRunning || isBackendRunning) {
    throw new CommandError(
      "Only one of the preview and the backend is running: stop it, or run `npm run dev`.",
    );
  }

  console.log("Starting the backend and the preview...");
  await startServer({
    name: "dev",
    command: "node",
    commandArguments: ["scripts/dev/index.js", "--no-phone"],
    readyPattern: /Backend ready/,
  });
}
