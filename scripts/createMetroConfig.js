const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");

/** Builds the Metro configuration for projectRoot: the repository root (phone) or dev/ (preview). */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.venv[\\/]/];

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, "global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
