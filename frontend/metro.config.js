const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A module is evaluated on its first use. Expo's default evaluates all of them, three included, at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The address is compiled into a cached module, which another build would otherwise reuse.
config.cacheVersion = String(process.env.EXPO_PUBLIC_API_URL);

module.exports = config;
