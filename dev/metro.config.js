const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { resolveRequest } = require('../scripts/metroResolver');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList.push(/[\\/](\.cache|test-results)[\\/]/);

// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = resolveRequest;

module.exports = config;
