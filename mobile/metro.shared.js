const { getSentryExpoConfig } = require('@sentry/react-native/metro');

module.exports = function metroConfigFor(projectRoot) {
  const config = getSentryExpoConfig(projectRoot);
  config.resolver.assetExts.push('wasm', 'pmtiles', 'pbf');
  // A module runs when it is first used, so start-up pays for no screen that is not shown.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
