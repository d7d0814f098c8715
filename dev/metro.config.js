const { getDefaultConfig } = require('expo/metro-config');
const { projectRoot, resolver } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = resolver.assetExts;
config.watchFolders = [projectRoot];
config.cacheVersion = JSON.stringify(require('./app.config'));

module.exports = config;
