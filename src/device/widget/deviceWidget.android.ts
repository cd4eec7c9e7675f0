import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import type { Runtime } from "@/runtime/createRuntime";
import type { WidgetService } from "@/services/widget";
import { handleWidgetTask } from "./android/handleWidgetTask";
import { renderPages } from "./android/renderPages";
import { WIDGET_NAME } from "./widgetName";

export function createWidgetService(): WidgetService {
	return {
		// handleWidgetTask completes a session in the store, so the widget records nothing.
		readCompletions: async () => ({}),
		// Android has no timeline: handleWidgetTask renders each later day on a periodic update.
		publishTimeline: ([{ pages }]) =>
			requestWidgetUpdate({
				widgetName: WIDGET_NAME,
				renderWidget: ({ height }) => renderPages(pages, height),
			}),
	};
}

export function registerWidgetHandler(runtime: Runtime): void {
	registerWidgetTaskHandler((task) =>
		handleWidgetTask(task, runtime).catch(runtime.services.reportError),
	);
}
