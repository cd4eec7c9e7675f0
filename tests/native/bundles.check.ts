import { readOutput } from "./nativeOutput";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

describe.each(["ios", "android"])("the %s bundle", (platform) => {
	const bundlePath = `export/${JSON.parse(readOutput("export/metadata.json")).fileMetadata[platform].bundle}`;

	test("is Hermes bytecode", () => {
		expect(readOutput(bundlePath, "hex").slice(0, 16)).toBe(HERMES_MAGIC_NUMBER);
	});

	test("contains the device services and nothing from dev/ or server/", () => {
		const sources: string[] = JSON.parse(readOutput(`${bundlePath}.map`)).sources;

		expect(sources).toContain("/src/device/createDeviceServices.ts");
		expect(sources.filter((source) => /^\/(dev|server)\//.test(source))).toEqual([]);
	});
});
