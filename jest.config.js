const commonConfig = {
	testEnvironment: "<rootDir>/dev/testing/environment.js",
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
	modulePathIgnorePatterns: ["<rootDir>/.cache/"],
	// These packages are published as ES modules or as Flow source.
	transformIgnorePatterns: [
		"/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|uuid|p-limit|yocto-queue|nanoevents|@iconify-icons))",
		"/node_modules/react-native-reanimated/plugin/",
		"/node_modules/@react-native/babel-preset/",
	],
};

function createPlatformProject(platform, otherPlatform) {
	return {
		...commonConfig,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
		resolver: "react-native-worklets/jest/resolver.js",
		testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
		testPathIgnorePatterns: ["/src/(domain|store)/", `\\.${otherPlatform}\\.test\\.`],
		setupFiles: ["react-native-gesture-handler/jestSetup"],
		setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.ts", "<rootDir>/dev/testing/setupNative.ts"],
	};
}

module.exports = {
	testTimeout: 60_000,
	// Jest gives a worker 500 ms to exit, and one with over 1 GB of uncollected heap needs longer.
	workerIdleMemoryLimit: "512MB",
	projects: [
		{
			...commonConfig,
			displayName: "node",
			testMatch: ["<rootDir>/{contract,dev,plugins,scripts,src/domain,src/store}/**/*.test.ts"],
			setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.ts"],
		},
		createPlatformProject("ios", "android"),
		createPlatformProject("android", "ios"),
		"<rootDir>/server/jest.config.js",
		{
			...commonConfig,
			displayName: "integration",
			testMatch: ["<rootDir>/tests/integration/*.test.ts"],
			setupFilesAfterEnv: [
				"<rootDir>/dev/testing/setup.ts",
				"<rootDir>/tests/integration/setup.ts",
			],
		},
	],
};
