import { setTimeout as sleep } from "node:timers/promises";
import { execa } from "execa";
import { ROOT_DIRECTORY } from "./paths.js";

const STOP_TIMEOUT_MS = 20_000;

const runningProcesses = new Set();

/**
 * Starts a child process that `stopProcesses` ends. The result never rejects: read its `failed`.
 *
 * Each child gets its own process group, so Ctrl-C reaches only this process and the child is
 * signaled once. A second signal makes the Firebase CLI exit without stopping Java.
 */
export function startProcess(command, commandArguments, options) {
  const subprocess = execa(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    localDir: ROOT_DIRECTORY,
    preferLocal: true,
    stdin: "ignore",
    detached: true,
    reject: false,
    ...options,
  });
  runningProcesses.add(subprocess);
  subprocess.once("close", () => runningProcesses.delete(subprocess));
  return subprocess;
}

function signalProcessGroup(processId, signal) {
  try {
    process.kill(-processId, signal);
  } catch (error) {
    // An empty group is ESRCH on Linux and can be EPERM on macOS.
    if (error.code !== "ESRCH" && error.code !== "EPERM") throw error;
  }
}

async function stopProcess(subprocess) {
  signalProcessGroup(subprocess.pid, "SIGINT");
  await Promise.race([subprocess, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
  signalProcessGroup(subprocess.pid, "SIGKILL");
}

export async function stopProcesses() {
  await Promise.all([...runningProcesses].map(stopProcess));
}
