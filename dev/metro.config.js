const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// src/ and node_modules/ are outside this Expo project.
config.watchFolders = [path.dirname(module.path)];
config.resolver.assetExts.push('woff2');

module.exports = config;
