import fs from "node:fs";
import { DEV_PROJECT_ID } from "../../dev/backend/addresses.js";
import { CommandError } from "./CommandError.js";
import { readJsonFile } from "./files.js";
import { LOOPBACK_ADDRESS, WILDCARD_ADDRESS } from "./network.js";
import { LOG_DIRECTORY, resolveFromRoot } from "./paths.js";
import { startServer } from "./startServer.js";

const DEV_CONFIG_PATH = resolveFromRoot("firebase.dev.json");
// The Firebase CLI has no host flag, and it resolves paths from the directory of its config file.
const LAN_CONFIG_PATH = resolveFromRoot("firebase.lan.json");
const EMULATOR_NAMES = ["auth", "firestore", "functions"];

const devConfig = readJsonFile(DEV_CONFIG_PATH);

export const BACKEND_PORTS = {
  auth: devConfig.emulators.auth.port,
  firestore: devConfig.emulators.firestore.port,
  functions: devConfig.emulators.functions.port,
  smtp: 1025,
  inbox: 1080,
};

function writeLanConfig() {
  const lanConfig = structuredClone(devConfig);
  for (const emulatorName of EMULATOR_NAMES) {
    lanConfig.emulators[emulatorName].host = WILDCARD_ADDRESS;
  }
  fs.writeFileSync(LAN_CONFIG_PATH, JSON.stringify(lanConfig));
  return LAN_CONFIG_PATH;
}

async function startEmulators({ lanAddress, onLine }) {
  const configPath = lanAddress ? writeLanConfig() : DEV_CONFIG_PATH;
  let hasLoadedFunctions = false;
  const server = await startServer({
    name: "emulators",
    command: "firebase",
    commandArguments: [
      "emulators:start",
      `--only=${EMULATOR_NAMES.join(",")}`,
      `--project=${DEV_PROJECT_ID}`,
      `--config=${configPath}`,
    ],
    options: {
      // The CLI writes its debug logs to the working directory.
      cwd: LOG_DIRECTORY,
      env: {
        SENTBY_DEV_HOST: lanAddress ?? LOOPBACK_ADDRESS,
        // Without a limit the emulator starts one process per concurrent call.
        FUNCTIONS_EMULATOR_PARALLEL: "4",
        // In seconds. The default of 10 is too short on a busy computer.
        FUNCTIONS_DISCOVERY_TIMEOUT: "90",
        METADATA_SERVER_DETECTION: "none",
      },
    },
    readyPattern: /All emulators ready/,
    onLine: (line) => {
      hasLoadedFunctions ||= line.includes("Loaded functions definitions");
      onLine?.(line);
    },
  });
  // The CLI reports readiness even when the functions did not load.
  if (!hasLoadedFunctions) {
    throw new CommandError("dev/functions/index.js did not load: see .cache/logs/emulators.log.");
  }
  return server;
}

function startMailServer({ lanAddress }) {
  return startServer({
    name: "maildev",
    command: "maildev",
    commandArguments: [
      `--smtp=${BACKEND_PORTS.smtp}`,
      `--ip=${LOOPBACK_ADDRESS}`,
      `--web=${BACKEND_PORTS.inbox}`,
      `--web-ip=${lanAddress ? WILDCARD_ADDRESS : LOOPBACK_ADDRESS}`,
    ],
    port: BACKEND_PORTS.inbox,
  });
}

/**
 * Starts the emulators and MailDev with no data. With `lanAddress` they accept connections from
 * the network. `onLine` receives each line of the emulators' output.
 */
export function startBackend({ lanAddress, onLine } = {}) {
  return Promise.all([startEmulators({ lanAddress, onLine }), startMailServer({ lanAddress })]);
}
