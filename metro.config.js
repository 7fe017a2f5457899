const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Picks the build of jschardet that does not need Node.
config.resolver.unstable_conditionNames = ['browser'];
// The browser preview runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm', 'srt');

module.exports = config;
