const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// DOM components leave absolute paths in Metro's machine-wide cache, which break a second clone.
config.cacheVersion = __dirname;

module.exports = config;
