module.exports = {
	displayName: "server",
	rootDir: "..",
	roots: ["<rootDir>/server"],
	testEnvironment: "node",
	testMatch: ["<rootDir>/server/**/*.test.ts"],
	setupFilesAfterEnv: ["<rootDir>/dev/testing/server/setup.ts"],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/src/$1",
		"^@dev/(.*)$": "<rootDir>/dev/$1",
		// Jest does not resolve the "module-sync" export that Node loads this package through.
		"^file-type$": require.resolve("file-type"),
	},
	// These packages are published as ES modules.
	transformIgnorePatterns: [
		"/node_modules/(?!(file-type|strtok3|token-types|uint8array-extras|@tokenizer|@borewit|uuid)/)",
	],
};
