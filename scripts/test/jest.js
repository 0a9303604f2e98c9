import fs from "node:fs";
import os from "node:os";
import { readJsonFile } from "../lib/files.js";
import { resolveFromRoot } from "../lib/paths.js";
import { startProcess } from "../lib/processes.js";

// Every worker shares one emulator suite, which more workers would only overload.
const MAX_WORKER_COUNT = 6;

/** Runs the `test:<suiteName>` script of package.json and returns its test counts. */
export async function runJestSuite(suiteName, jestArguments) {
  const reportPath = resolveFromRoot(`.cache/jest-${suiteName}.json`);
  fs.rmSync(reportPath, { force: true });

  const { failed } = await startProcess(
    "npm",
    [
      "run",
      "--silent",
      `test:${suiteName}`,
      "--",
      "--json",
      `--outputFile=${reportPath}`,
      // Jest's default leaves one core idle, which halves the speed on two cores.
      `--maxWorkers=${Math.min(os.availableParallelism(), MAX_WORKER_COUNT)}`,
      "--passWithNoTests",
      ...jestArguments,
    ],
    { stdout: "inherit", stderr: "inherit" },
  );

  // Jest writes no report when it crashes or rejects its configuration.
  if (!fs.existsSync(reportPath)) return { passedCount: 0, failedCount: 1 };
  const report = readJsonFile(reportPath);
  const failedCount = report.numFailedTests + report.numRuntimeErrorTestSuites;
  return { passedCount: report.numPassedTests, failedCount: Math.max(failedCount, Number(failed)) };
}
