import { mkdirSync, writeFileSync } from "node:fs";
import { Platform } from "react-native";
import { COLOR_SCHEMES, getTreePath, SIZES, TREE_DIRECTORY } from "@dev/widget/widgetVariant";
import { displayWidget } from "./nativeHost";
import { SCENARIOS } from "./scenarios";
import { createClosedApp } from "./widgetApp";

// tests/e2e/screenshots/widgets.screenshots.ts runs this file with Jest, because the layouts load
// only under a platform's preset.

test.each(SCENARIOS)("exports the layout trees of $name", async ({ name, now, records }) => {
	jest.useFakeTimers();
	await createClosedApp(now, records);
	mkdirSync(`${TREE_DIRECTORY}/${name}`, { recursive: true });

	for (const size of SIZES) {
		for (const colorScheme of COLOR_SCHEMES) {
			const { root } = await displayWidget({ size, colorScheme });
			const filePath = getTreePath({
				scenarioName: name,
				platform: Platform.OS,
				size,
				colorScheme,
			});
			writeFileSync(filePath, serializeTree(root));
		}
	}
});

/** JSON has no Infinity, which is the size of a SwiftUI frame that fills its parent. */
function serializeTree(root) {
	return JSON.stringify(root, (_key, value) => (value === Infinity ? "infinity" : value));
}
