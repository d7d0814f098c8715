const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// The browser's bundle gets the app's configuration in a step that Metro caches.
config.cacheVersion = JSON.stringify(require('./app.config'));

module.exports = config;
