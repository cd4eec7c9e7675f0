import { API_URL, getBundlePath, listBundleSources, readOutput } from "./nativeOutput";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

describe.each(["ios", "android"])("the %s bundle", (platform) => {
	const bundlePath = getBundlePath(platform);
	const sources = listBundleSources(platform);

	test("is Hermes bytecode", () => {
		expect(readOutput(bundlePath, "hex").slice(0, 16)).toBe(HERMES_MAGIC_NUMBER);
	});

	test("has the server's address", () => {
		expect(readOutput(bundlePath, "latin1").includes(API_URL)).toBe(true);
	});

	test("has Ionicons as its only icon font", () => {
		const iconFonts = sources.filter((source) => /vector-icons\/Fonts\//.test(source));

		expect(iconFonts).toEqual([expect.stringMatching(/Ionicons\.ttf$/)]);
	});

	test("has one build of React Hook Form", () => {
		expect(sources.filter((source) => source.includes("/react-hook-form/"))).toHaveLength(1);
	});

	test.each([
		["code from dev/ or server/", /^\/(dev|server)\//],
		["the widget extension's components", /\/@expo\/ui\//],
		["the whole of Lodash", /\/lodash\/lodash\.js$/],
		["the whole of date-fns", /\/date-fns\/index\./],
		["a second date-fns locale", /\/date-fns\/locale\/(?!en-US|_lib)/],
		["the development client", /\/expo-dev-/],
	])("does not contain %s", (_description, pattern) => {
		expect(sources.filter((source) => pattern.test(source))).toEqual([]);
	});

	test("contains the device services", () => {
		expect(sources).toContain("/src/device/createDeviceServices.ts");
	});
});
