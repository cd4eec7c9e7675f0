import { createWidget } from "expo-widgets";
import type { WidgetService } from "@/services/widget";
import { DARK_COLORS, LIGHT_COLORS } from "@/theme/colors";
import { renderLayout } from "./ios/renderLayout";
import { copySharedLogo, getSharedLogo } from "./ios/sharedLogo";
import { WIDGET_NAME } from "./widgetName";

export function createWidgetService(): WidgetService {
	const widget = createWidget(WIDGET_NAME, renderLayout);
	return {
		async readCompletions() {
			// A press changes the displayed entry, which may be any of them, and those after it.
			const entries = await widget.getTimeline();
			return Object.assign({}, ...entries.map(({ props }) => props.completions));
		},
		async publishTimeline(timeline, completions) {
			const logo = getSharedLogo();
			const theme = { light: LIGHT_COLORS, dark: DARK_COLORS, logoUri: logo.uri };
			// An await before this call would overwrite any press made during it.
			widget.updateTimeline(
				timeline.map(({ startsAt, pages }) => ({
					date: startsAt,
					props: { pages, theme, completions },
				})),
			);
			if (!logo.exists) {
				await copySharedLogo();
				widget.reload();
			}
		},
	};
}

/** The widget extension handles presses itself, so iOS has no handler. */
export function registerWidgetHandler(): void {}
