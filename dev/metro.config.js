const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const { addPrintMiddleware } = require('./preview/print-middleware');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// A saved image would trigger Fast Refresh, whose badge then shows in the next one.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/].*\.png$/);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintMiddleware;

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
