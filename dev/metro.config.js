const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Swaps nothing. Without the watch folder, edits in src/ go unnoticed.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
