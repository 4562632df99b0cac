const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// npm workspaces hoist dependencies to the repository root, which also contains packages/logic.
const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [repositoryRoot],
  // Babel inlines this variable, so a different value must invalidate the transform cache.
  cacheVersion: `SPINEOUT_API_URL=${process.env.SPINEOUT_API_URL}`,
});
