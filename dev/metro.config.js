const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The preview's sources and packages are in the parent directory.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
