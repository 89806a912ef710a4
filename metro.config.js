const { getDefaultConfig } = require('expo/metro-config');

const { resolveRequest } = require('./scripts/metroResolver');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = resolveRequest;

// Babel inlines EXPO_PUBLIC_* values, so a cached transform is valid only for the same values.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
