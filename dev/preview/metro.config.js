const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "../..")];
// Babel inlines the value, and Metro's cache, which all checkouts share, is not keyed by it.
config.cacheVersion = `EXPO_PUBLIC_API_PORT=${process.env.EXPO_PUBLIC_API_PORT ?? ""}`;

module.exports = config;
