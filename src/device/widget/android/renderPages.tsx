import type { WidgetRepresentation } from "react-native-android-widget";
import type { WidgetPages } from "@/services/widget";
import { DARK_PALETTE, LIGHT_PALETTE } from "./palette";
import WidgetLayout from "./WidgetLayout";

/** Fits the header and four rows. */
const MIN_LARGE_HEIGHT_DP = 240;

export function renderPages(pages: WidgetPages, heightDp: number): WidgetRepresentation {
	const page = heightDp >= MIN_LARGE_HEIGHT_DP ? pages.large : pages.medium;
	return {
		light: <WidgetLayout page={page} colors={LIGHT_PALETTE} />,
		dark: <WidgetLayout page={page} colors={DARK_PALETTE} />,
	};
}
