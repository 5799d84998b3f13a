const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);

// The browser build of expo-sqlite ships SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// A module is evaluated when it is first used, so that launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/global.css',
  dtsFile: './.expo/uniwind-types.d.ts',
});
