import isEqual from "lodash/isEqual";
import type { Lifecycle } from "@/services/system";
import type { WidgetService } from "@/services/widget";
import type { UserStore } from "@/store/userStore";
import { createSerialTask } from "@/utils/createSerialTask";
import { buildWidgetTimeline } from "./buildWidgetTimeline";
import { importCompletions } from "./importCompletions";
import { selectWidgetPlan, type WidgetPlan } from "./selectWidgetPlan";

export type WidgetController = {
	/** Imports the widget's completions, then publishes the plan if it changed. Never rejects. */
	refreshWidget: () => Promise<void>;
	/** Unsubscribes and waits for the queued refreshes. A later `refreshWidget` does nothing. */
	stop: () => Promise<void>;
};

/** Refreshes the widget now, when its plan changes and on each return to the foreground. */
export function startWidget(
	store: UserStore,
	{ widget, lifecycle }: { widget: WidgetService; lifecycle: Lifecycle },
): WidgetController {
	let publishedPlan: WidgetPlan | undefined;
	let lastRefresh = Promise.resolve();
	let isStopped = false;

	async function importAndPublish(): Promise<void> {
		const importResult = await importCompletions(store, widget);
		// Publishing removes the widget's completions, which would be their only stored copy.
		if (importResult === "writeFailed") {
			return;
		}
		const plan = selectWidgetPlan(store.getState());
		if (importResult === "written" || !isEqual(plan, publishedPlan)) {
			await widget.publishTimeline(buildWidgetTimeline(plan), {});
			publishedPlan = plan;
		}
	}

	const runRefresh = createSerialTask(importAndPublish);

	function refreshWidget(): Promise<void> {
		if (!isStopped) {
			lastRefresh = runRefresh().catch((error: unknown) =>
				console.warn("refreshWidget failed", error),
			);
		}
		return lastRefresh;
	}

	const unsubscribeFromStore = store.subscribe((state) => {
		if (!isEqual(selectWidgetPlan(state), publishedPlan)) {
			void refreshWidget();
		}
	});
	const unsubscribeFromForeground = lifecycle.subscribeToForeground(refreshWidget);

	function stop(): Promise<void> {
		isStopped = true;
		unsubscribeFromStore();
		unsubscribeFromForeground();
		return lastRefresh;
	}

	void refreshWidget();
	return { refreshWidget, stop };
}
