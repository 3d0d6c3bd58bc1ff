const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for any Expo project that runs the app. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite runs on WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  // A module then loads when it is first used, so start-up does not pay for the chart or the sheet.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
