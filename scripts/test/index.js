import { checkIndexes, clearUsageReports, saveEmulatorUsageReport } from "../indexes/indexUsage.js";
import { BACKEND_PORTS, startBackend } from "../lib/backend.js";
import {
  checkEmulatorPrerequisites,
  checkPortsAvailable,
  findChromiumPath,
} from "../lib/prerequisites.js";
import { runCommand } from "../lib/runCommand.js";
import { runJestSuite } from "./jest.js";

const jestArguments = process.argv.slice(2);

async function runIndexCheck() {
  try {
    await saveEmulatorUsageReport();
    checkIndexes();
    console.log("firestore.indexes.json covers every executed query.");
    return { passedCount: 0, failedCount: 0 };
  } catch (error) {
    console.error(`Index check failed. ${error.message}`);
    return { passedCount: 0, failedCount: 1 };
  }
}

async function runTests() {
  const results = [
    await runJestSuite("server", jestArguments),
    await runJestSuite("app", jestArguments),
  ];
  // A subset of the tests executes only some of the queries.
  if (jestArguments.length === 0) results.push(await runIndexCheck());
  return results;
}

await runCommand(async () => {
  await checkEmulatorPrerequisites();
  findChromiumPath();
  await checkPortsAvailable(BACKEND_PORTS);
  clearUsageReports();

  console.log("Starting the emulators and MailDev...");
  const servers = await startBackend();
  const results = await Promise.race([runTests(), ...servers.map((server) => server.failure)]);

  const passedCount = results.reduce((total, result) => total + result.passedCount, 0);
  const failedCount = results.reduce((total, result) => total + result.failedCount, 0);
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  return passedCount > 0 && failedCount === 0 ? 0 : 1;
});
