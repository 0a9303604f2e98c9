const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The town list ships as an asset, which keeps it out of the Hermes bytecode.
config.resolver.assetExts.push("tsv");

module.exports = config;
