import { TextDecoder } from "node:util";
import CanvasKitInit from "canvaskit-wasm/bin/full/canvaskit";
import { zipWith } from "lodash";
import { FILTER_IDS, FILTERS } from "@/domain/media/filters";
import "@shopify/react-native-skia/jestSetup";

const SOURCE_COLORS = ["#C8502A", "#2F9E55", "#3355CC", "#EEEEEE"];
const JPEG_TOLERANCE = 3;

let Skia;
let applyFilter;

// Skia's own Jest setup runs its API on CanvasKit, which has to be loaded before the first import.
beforeAll(async () => {
	// CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
	globalThis.TextDecoder = TextDecoder;
	globalThis.CanvasKit = await CanvasKitInit();
	({ Skia } = jest.requireMock("@shopify/react-native-skia"));
	({ applyFilter } = jest.requireActual("./applyFilter"));
});

function parseColor(color) {
	return color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
}

function renderImage(color, filter) {
	const surface = Skia.Surface.Make(32, 16);
	surface.getCanvas().clear(Skia.Color(color));
	const bytes = applyFilter(surface.makeImageSnapshot().encodeToBytes(), filter);
	return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

function renderChannels(filter) {
	return SOURCE_COLORS.flatMap((color) => [
		...renderImage(color, filter).readPixels().slice(-4, -1),
	]);
}

/** What the live preview shows: CSS grayscale, then the tint composited over it. */
function calculatePreviewChannels({ isMonochrome, tint }) {
	return SOURCE_COLORS.map(parseColor).flatMap(([red, green, blue]) => {
		const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
		const channels = isMonochrome ? [luma, luma, luma] : [red, green, blue];
		return tint
			? zipWith(channels, parseColor(tint.color), (base, top) => base + (top - base) * tint.opacity)
			: channels;
	});
}

function getLargestDifference(leftChannels, rightChannels) {
	return Math.max(...zipWith(leftChannels, rightChannels, (left, right) => Math.abs(left - right)));
}

describe.each(FILTER_IDS)("a photo with the %s filter", (filterId) => {
	const filter = FILTERS[filterId];

	test("matches its live preview", () => {
		expect(
			getLargestDifference(renderChannels(filter), calculatePreviewChannels(filter)),
		).toBeLessThanOrEqual(JPEG_TOLERANCE);
	});

	test("differs visibly from every other filter", () => {
		const otherFilters = Object.values(FILTERS).filter((otherFilter) => otherFilter !== filter);
		const differences = otherFilters.map((otherFilter) =>
			getLargestDifference(renderChannels(filter), renderChannels(otherFilter)),
		);

		expect(Math.min(...differences)).toBeGreaterThan(25);
	});
});

test("a transparent pixel becomes white", () => {
	const pixels = renderImage("#00000000", FILTERS.original).readPixels();

	expect([...pixels.slice(0, 3)]).toEqual([255, 255, 255]);
});

test("a filter keeps the photo's size", () => {
	const image = renderImage("#C8502A", FILTERS.warm);

	expect([image.width(), image.height()]).toEqual([32, 16]);
});

test("bytes that are not an image are rejected", () => {
	expect(() => applyFilter(new Uint8Array(4), FILTERS.warm)).toThrow("could not be decoded");
});
