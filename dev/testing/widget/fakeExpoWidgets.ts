import { File, Paths } from "expo-file-system";

/** What expo-widgets keeps in the app group's UserDefaults. */
export const appGroup = { layout: "", timeline: [] };

class FakeNativeWidget {
	constructor(_name, layout) {
		appGroup.layout = layout;
	}

	reload() {}

	updateTimeline(entries) {
		appGroup.timeline = toPropertyList(entries);
	}

	getTimeline() {
		return toPropertyList(appGroup.timeline);
	}
}

/** Copies `value`, and throws on what UserDefaults cannot store. */
export function toPropertyList(value) {
	const json = JSON.stringify(value, (key, item) => {
		if (item === null || item === undefined) {
			throw new TypeError(`${key} must be a property list value, received ${item}`);
		}
		return item;
	});
	return JSON.parse(json);
}

globalThis.expo.modules.ExpoWidgets = {
	Widget: FakeNativeWidget,
	widgetsDirectory: Paths.document.uri,
};

const mockAssetFile = new File(Paths.cache, "asset.png");
mockAssetFile.write("image data");
jest.mock("expo-asset", () => ({
	Asset: { fromModule: () => ({ localUri: mockAssetFile.uri, downloadAsync: async () => {} }) },
}));

beforeEach(() => {
	appGroup.timeline = [];
});
