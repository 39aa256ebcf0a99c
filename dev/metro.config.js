const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const FONT_SCALE_DIRECTORY = path.join(__dirname, 'preview', 'font-scale');
/** react-native-web has a constant font scale of 1, so the preview wraps these exports of it. */
const FONT_SCALE_WRAPPERS = new Map([
  ['react-native-web/dist/exports/Text', 'ScaledText.tsx'],
  ['react-native-web/dist/exports/TextInput', 'ScaledTextInput.tsx'],
  ['react-native-web/dist/exports/useWindowDimensions', 'use-scaled-window-dimensions.ts'],
]);

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...['app', 'src', 'assets'].map((name) => path.resolve(__dirname, '..', name)),
);
// In the preview, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const wrapperFileName = FONT_SCALE_WRAPPERS.get(moduleName);
  if (!wrapperFileName || context.originModulePath.startsWith(FONT_SCALE_DIRECTORY))
    return context.resolveRequest(context, moduleName, platform);
  return { type: 'sourceFile', filePath: path.join(FONT_SCALE_DIRECTORY, wrapperFileName) };
};

module.exports = config;
