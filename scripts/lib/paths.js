import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

export function resolveFromRoot(...segments) {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export const LOG_DIRECTORY = resolveFromRoot(".cache/logs");
