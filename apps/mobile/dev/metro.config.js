const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This Expo project is a subdirectory of the app, so Metro does not watch the app's sources or packages by default.
config.watchFolders = [path.resolve(__dirname, '..'), path.resolve(__dirname, '../../../node_modules')];

module.exports = config;
