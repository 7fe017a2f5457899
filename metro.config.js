const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Picks the build of jschardet that does not need Node.
config.resolver.unstable_conditionNames = ['browser'];
// For the browser preview: SQLite as WebAssembly, and the sample's subtitles.
config.resolver.assetExts.push('wasm', 'srt');

module.exports = config;
