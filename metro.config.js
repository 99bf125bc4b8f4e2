const { readFileSync } = require('node:fs');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key covers neither the Babel configuration nor the address that Babel inlines.
  cacheVersion: `${process.env.LISAN_API_URL} ${readFileSync(require.resolve('./babel.config.js'))}`,
  resolver: { blockList: [/[/\\]server[/\\](\.venv|var)[/\\]/] },
});
