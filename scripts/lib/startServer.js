import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { CommandError } from "./CommandError.js";
import { waitForPort } from "./network.js";
import { LOG_DIRECTORY, ROOT_DIRECTORY } from "./paths.js";
import { startProcess } from "./processes.js";

const START_TIMEOUT_MS = 180_000;
const LOG_TAIL_LINE_COUNT = 15;

function createServerError(summary, logPath) {
  const logLines = fs.readFileSync(logPath, "utf8").trimEnd().split("\n");
  const logTail = logLines.slice(-LOG_TAIL_LINE_COUNT).join("\n");
  return new CommandError(
    `${summary} End of ${path.relative(ROOT_DIRECTORY, logPath)}:\n${logTail}`,
  );
}

/**
 * Starts a long-running process, logs its output to `.cache/logs/<name>.log` and passes each line
 * to `onLine`. Resolves once a line matches `readyPattern` or, without one, once `port` accepts
 * connections. The result's `failure` promise rejects when the process exits.
 */
export async function startServer({
  name,
  command,
  commandArguments,
  options,
  port,
  readyPattern,
  onLine,
}) {
  fs.mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  const logDescriptor = fs.openSync(logPath, "w");

  const subprocess = startProcess(command, commandArguments, {
    all: true,
    buffer: false,
    ...options,
  });
  const failure = subprocess.then(({ exitCode, signal }) => {
    throw createServerError(
      `Server "${name}" exited with ${signal ?? `code ${exitCode}`}.`,
      logPath,
    );
  });

  const lineReader = createInterface({ input: subprocess.all });
  lineReader.on("line", (coloredLine) => {
    const line = stripVTControlCharacters(coloredLine);
    fs.writeSync(logDescriptor, `${line}\n`);
    onLine?.(line);
  });

  const timeoutSignal = AbortSignal.timeout(START_TIMEOUT_MS);
  const timeout = once(timeoutSignal, "abort").then(() => {
    throw createServerError(
      `Server "${name}" was not ready after ${START_TIMEOUT_MS} ms.`,
      logPath,
    );
  });
  const readiness = readyPattern ? waitForLine(lineReader, readyPattern) : waitForPort(port);
  await Promise.race([readiness, failure, timeout]);
  return { failure };
}

function waitForLine(lineReader, pattern) {
  return new Promise((resolve) => {
    lineReader.on("line", (line) => pattern.test(line) && resolve());
  });
}
