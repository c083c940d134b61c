const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // SQLite in a browser is WebAssembly.
  config.resolver.assetExts.push('wasm');
  // Modules are evaluated on first use, which keeps unopened screens off the start-up path.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
