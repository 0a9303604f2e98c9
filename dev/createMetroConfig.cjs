const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const productionConfig = require("../metro.config.cjs");

const repositoryRoot = path.resolve(__dirname, "..");

/** Metro configuration for a development entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Metro ignores edits outside projectRoot, such as src/, unless it watches them.
  config.watchFolders = [repositoryRoot];
  config.resolver.nodeModulesPaths = [path.join(repositoryRoot, "node_modules")];
  config.resolver.assetExts = productionConfig.resolver.assetExts;
  return config;
}

module.exports = { createMetroConfig };
