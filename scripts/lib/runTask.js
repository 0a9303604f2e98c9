import { CommandError } from "./CommandError.js";
import { startProcess } from "./processes.js";

/** Runs a command to completion and returns its stdout. Its output is shown only on failure. */
export async function runTask(name, command, commandArguments, options) {
  const result = await startProcess(command, commandArguments, { all: true, ...options });
  if (result.failed) {
    throw new CommandError(`${name} failed.\n${result.all || result.shortMessage}`);
  }
  return result.stdout;
}
