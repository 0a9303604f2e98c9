import os from "node:os";
import { CommandError } from "./CommandError.js";
import { stopProcesses } from "./processes.js";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      // The listener stays registered, so that a repeated signal cannot interrupt the shutdown.
      process.on(signal, () => resolve(128 + os.constants.signals[signal]));
    }
  });
}

function waitForUncaughtException() {
  return new Promise((_resolve, reject) => process.on("uncaughtException", reject));
}

/**
 * Runs a command's `main`, which may return an exit code, and then exits. Every child process is
 * stopped first, whether `main` returns, throws or is interrupted by a signal.
 */
export async function runCommand(main) {
  let exitCode;
  try {
    exitCode = await Promise.race([waitForStopSignal(), waitForUncaughtException(), main()]);
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    exitCode = 1;
  }
  await stopProcesses();
  process.exit(exitCode);
}
