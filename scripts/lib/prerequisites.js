import { execa } from "execa";
import which from "which";
import { CommandError } from "./CommandError.js";
import { isPortInUse } from "./network.js";

export async function checkEmulatorPrerequisites() {
  if (!which.sync("firebase", { nothrow: true })) {
    throw new CommandError(
      "The Firebase CLI is not on PATH: run `npm install -g firebase-tools@14`.",
    );
  }
  // macOS has a `java` stub on PATH even without a runtime, so the command has to be run.
  const { failed } = await execa("java", ["-version"], { reject: false });
  if (failed) {
    throw new CommandError(
      "Java is not on PATH: install Java 17 or later for the Firestore emulator.",
    );
  }
}

export function findChromiumPath() {
  const command = process.env.CHROMIUM_PATH ?? "chromium";
  const chromiumPath = which.sync(command, { nothrow: true });
  if (!chromiumPath) {
    throw new CommandError(
      `Chromium was not found as "${command}": install it or set CHROMIUM_PATH to its executable.`,
    );
  }
  return chromiumPath;
}

/** @param {Record<string, number>} portsByName */
export async function checkPortsAvailable(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      throw new CommandError(
        `Port ${port} (${name}) is in use: stop the process that listens on it.`,
      );
    }
  }
}
