export const PLATFORMS = ["ios", "android"] as const;
export const SIZES = ["medium", "large"] as const;
export const COLOR_SCHEMES = ["light", "dark"] as const;

export type WidgetVariant = {
	scenarioName: string;
	platform: (typeof PLATFORMS)[number];
	size: (typeof SIZES)[number];
	colorScheme: (typeof COLOR_SCHEMES)[number];
};

/** On an iPhone that is 390 pt wide, and as 4 × 2 and 4 × 4 cells of a typical Android launcher. */
export const WIDGET_SIZES = {
	ios: { medium: { width: 338, height: 158 }, large: { width: 338, height: 354 } },
	android: { medium: { width: 340, height: 180 }, large: { width: 340, height: 380 } },
};

export const TREE_DIRECTORY = ".cache/widget/trees";

export function getTreePath({ scenarioName, platform, size, colorScheme }: WidgetVariant): string {
	return `${TREE_DIRECTORY}/${scenarioName}/${platform}-${size}-${colorScheme}.json`;
}
