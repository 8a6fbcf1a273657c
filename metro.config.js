const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// An export inlines this variable, but Metro's cache key does not include it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
