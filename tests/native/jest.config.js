module.exports = {
	displayName: "native",
	rootDir: "../..",
	roots: ["<rootDir>/tests/native"],
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
	testMatch: ["**/*.check.ts"],
	globalSetup: "<rootDir>/tests/native/buildNativeOutput.ts",
	verbose: true,
};
