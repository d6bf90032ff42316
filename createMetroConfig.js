const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for the Expo project at `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('tflite');

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
