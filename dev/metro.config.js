const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...['app', 'src', 'assets'].map((name) => path.resolve(__dirname, '..', name)),
);
// In the preview, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
