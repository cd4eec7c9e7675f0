module.exports = {
	displayName: "native",
	rootDir: "../..",
	roots: ["<rootDir>/scripts/native"],
	testMatch: ["**/*.check.ts"],
	globalSetup: "<rootDir>/scripts/native/buildNativeOutput.ts",
	verbose: true,
};
