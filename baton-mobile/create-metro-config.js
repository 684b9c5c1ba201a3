const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Creates the Metro configuration of an Expo project whose entry point calls `startApp`. */
function createMetroConfig(projectRoot) {
  // Metro inlines EXPO_PUBLIC_* values but omits them from its cache key.
  const publicVariables = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  const cacheVersion = JSON.stringify(publicVariables.sort());

  return withNativeWind(
    { ...getDefaultConfig(projectRoot), cacheVersion },
    { input: path.join(__dirname, 'global.css'), inlineRem: 16, disableTypeScriptGeneration: true },
  );
}

module.exports = { createMetroConfig };
