const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace root holds packages/ and the hoisted node_modules/.
  watchFolders: [path.resolve(__dirname, '../..')],
  server: {
    // A lazy bundle's URL is relative to this directory, so it cannot reach the hoisted
    // node_modules/, from which music-metadata imports its parsers dynamically.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
});
