// Metro configuration shared by the phone build and the preview.
const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('lottie');
  // inlineRequires evaluates a named import at its first use; a default import stays eager. Babel's
  // module transform emits less bytecode than Metro's, which adds a getter for every export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
