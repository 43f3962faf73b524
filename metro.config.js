const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // The address is inlined into index.js, so a transform cached under another address is stale.
  cacheVersion: process.env.VERTECOR_API_URL ?? "",
  resolver: {
    // These directories hold many files and no app module.
    blockList: [
      defaultConfig.resolver.blockList,
      new RegExp(`^${__dirname.replace(/\W/g, "\\$&")}[\\\\/](out|server)[\\\\/]`),
    ].flat(),
  },
});
