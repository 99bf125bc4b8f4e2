const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so cached modules are valid for one address only.
  cacheVersion: process.env.LISAN_API_URL ?? '',
  resolver: { blockList: [/[/\\]server[/\\](\.venv|var)[/\\]/] },
});
