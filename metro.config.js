const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build of expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

// patches/ mends this library's source, which phones use but the web build would skip.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === 'react-native-draggable-flatlist' ? `${name}/src` : name,
    platform,
  );

module.exports = config;
