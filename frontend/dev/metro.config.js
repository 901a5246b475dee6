const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
// The end-to-end tests run modules in the order in which a phone does.
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.cacheVersion = productionConfig.cacheVersion;

module.exports = config;
