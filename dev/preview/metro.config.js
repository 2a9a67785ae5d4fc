const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The preview is not a workspace, so Metro does not find these on its own.
config.watchFolders = ["apps/mobile", "packages/core", "node_modules"].map((directory) =>
  path.join(__dirname, "../..", directory),
);

module.exports = config;
