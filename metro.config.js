const { getDefaultConfig } = require('expo/metro-config');

// The app has no native tabs, for which expo-router would add a 1 MB icon font on Android.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
