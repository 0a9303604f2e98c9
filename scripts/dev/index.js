import { program } from "commander";
import QRCode from "qrcode";
import { DEV_PROJECT_ID } from "../../dev/backend/addresses.js";
import { testLogins } from "../../dev/seed/logins.js";
import { BACKEND_PORTS, startBackend } from "../lib/backend.js";
import { CommandError } from "../lib/CommandError.js";
import { getLanAddress, LOOPBACK_ADDRESS } from "../lib/network.js";
import { checkEmulatorPrerequisites, checkPortsAvailable } from "../lib/prerequisites.js";
import { startProcess } from "../lib/processes.js";
import { runCommand } from "../lib/runCommand.js";
import { runTask } from "../lib/runTask.js";
import { METRO_PORTS, startMetro } from "./metro.js";
import { printEmulatorLine, printSection } from "./output.js";
import { watchFunctions } from "./watchFunctions.js";

const options = program
  .name("npm run dev --")
  .option("--lan", "accept connections from a phone on the same network")
  .option("--no-phone", "skip Metro for phones")
  .option("--no-preview", "skip the browser preview")
  .parse()
  .opts();

async function runJobTimer(env) {
  const { exitCode } = await startProcess("node", ["dev/jobTimer.js"], {
    env,
    stdout: "inherit",
    stderr: "inherit",
  });
  throw new CommandError(`dev/jobTimer.js exited with code ${exitCode}.`);
}

function printBackendSummary(host) {
  printSection("Backend", [
    ["Inbox (email, SMS)", `http://${host}:${BACKEND_PORTS.inbox}`],
    ["Functions", `http://${host}:${BACKEND_PORTS.functions}/${DEV_PROJECT_ID}/us-central1`],
    ["Firestore", `${host}:${BACKEND_PORTS.firestore}`],
    ["Auth", `${host}:${BACKEND_PORTS.auth}`],
    ["Logs", ".cache/logs/"],
  ]);
  printSection(
    "Test logins (each sign-in code is printed here and sent to the inbox)",
    testLogins.map(({ contact, description }) => [contact, description]),
  );
}

async function printAppSummary(host) {
  if (options.preview) {
    printSection("Browser preview", [["Open", `http://${host}:${METRO_PORTS.preview}`]]);
  }
  if (options.phone) {
    const phoneUrl = `exp://${host}:${METRO_PORTS.phone}`;
    printSection("Phone", [["Expo Go", phoneUrl]]);
    console.log(
      options.lan
        ? await QRCode.toString(phoneUrl, { type: "terminal", small: true })
        : "  For a real phone, run `npm run dev -- --lan`.",
    );
  }
}

await runCommand(async () => {
  const metroEntries = Object.entries(METRO_PORTS).filter(([entryName]) => options[entryName]);
  const lanAddress = options.lan ? getLanAddress() : undefined;
  const host = lanAddress ?? LOOPBACK_ADDRESS;
  const env = { SENTBY_DEV_HOST: host };

  await checkEmulatorPrerequisites();
  await checkPortsAvailable({ ...BACKEND_PORTS, ...Object.fromEntries(metroEntries) });

  console.log("Starting servers...");
  const servers = await Promise.all([
    startBackend({ lanAddress, onLine: printEmulatorLine }),
    ...metroEntries.map(([entryName]) => startMetro(entryName, { lanAddress })),
  ]);
  console.log("Loading demo data...");
  await runTask("dev/seed/index.js", "node", ["dev/seed/index.js"], { env });
  watchFunctions();

  printBackendSummary(host);
  await printAppSummary(host);
  console.log("\nBackend ready. Press Ctrl-C to stop.\n");

  await Promise.race([runJobTimer(env), ...servers.flat().map((server) => server.failure)]);
});
