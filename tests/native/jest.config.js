module.exports = {
	displayName: "native",
	rootDir: "../..",
	roots: ["<rootDir>/tests/native"],
	testMatch: ["**/*.check.ts"],
	globalSetup: "<rootDir>/tests/native/buildNativeOutput.ts",
	verbose: true,
};
