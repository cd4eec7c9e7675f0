const { getDefaultConfig } = require("expo/metro-config");

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";

if (process.env.NODE_ENV === "production" && !/^https?:\/\/\S+$/.test(apiUrl)) {
	throw new Error(
		`EXPO_PUBLIC_API_URL must be the server's http or https URL, received "${apiUrl}". Set it in .env.production.`,
	);
}

const config = getDefaultConfig(__dirname);
// Babel inlines the value, and Metro's cache, which all checkouts share, is not keyed by it.
config.cacheVersion = `EXPO_PUBLIC_API_URL=${apiUrl}`;

module.exports = config;
