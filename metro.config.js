const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build of expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
