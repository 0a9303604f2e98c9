const FORBIDDEN_SOURCE_PATTERN = /^\/(dev\/|test\/|functions\/(?!src\/contracts\/|node_modules\/))/;

/**
 * Returns the sources that a production bundle must not contain: development code, tests, and
 * server code other than the contracts. Expo writes `sourcePaths` from the root, as `/src/App.jsx`.
 */
export function findForbiddenSources(sourcePaths) {
  // Without this guard a change of the path format would let every source pass.
  if (!sourcePaths.includes("/index.js")) {
    throw new Error('sourcePaths lacks the entry point "/index.js": the path format is unknown.');
  }
  return sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath));
}
