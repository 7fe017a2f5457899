const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Picks the build of jschardet that does not need Node.
config.resolver.unstable_conditionNames = ['browser'];
// For the browser preview: SQLite as WebAssembly, and the sample's subtitles.
config.resolver.assetExts.push('wasm', 'srt');

// Launch then skips the libraries that only an import or a waveform needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
