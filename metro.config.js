const { getDefaultConfig } = require('expo/metro-config');

// The app has no native tabs, for whose icons Expo Router would bundle a 1 MB font on Android.
// The Expo CLI option is set here so that it also applies when Gradle builds the bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = getDefaultConfig(__dirname);
