const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['assets', 'node_modules', 'src'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = withNativeWind(config, {
  input: '../src/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
