import isEqual from "lodash/isEqual";
import type { Services } from "@/services/services";
import type { UserStore } from "@/store/userStore";
import { createRetryingTask } from "@/utils/createRetryingTask";
import { subscribeToPlan } from "../subscribeToPlan";
import { buildWidgetTimeline } from "./buildWidgetTimeline";
import { importCompletions } from "./importCompletions";
import { selectWidgetPlan, type WidgetPlan } from "./selectWidgetPlan";

export type WidgetController = {
	/** Imports the widget's completions, then publishes the plan if it changed. Never rejects. */
	refreshWidget: () => Promise<void>;
	/** Unsubscribes and waits for any refresh in progress. A later `refreshWidget` does nothing. */
	stop: () => Promise<void>;
};

/** Refreshes the widget now, when its plan changes and on each return to the foreground. */
export function startWidget(
	store: UserStore,
	{ widget, lifecycle, reportError }: Pick<Services, "widget" | "lifecycle" | "reportError">,
): WidgetController {
	let publishedPlan: WidgetPlan | undefined;

	async function importAndPublish(): Promise<void> {
		const importResult = await importCompletions(store, widget);
		// Publishing removes the widget's completions, which would be their only stored copy.
		if (importResult === "writeFailed") {
			return;
		}
		const plan = selectWidgetPlan(store.getState());
		if (importResult === "written" || !isEqual(plan, publishedPlan)) {
			// A change that is undone during the call must not equal the plan that is being replaced.
			publishedPlan = undefined;
			await widget.publishTimeline(buildWidgetTimeline(plan), {});
			publishedPlan = plan;
		}
	}

	const task = createRetryingTask(importAndPublish, reportError);
	const unsubscribeFromForeground = lifecycle.subscribeToForeground(task.runNow);
	const unsubscribeFromStore = subscribeToPlan(store, () => {
		if (!isEqual(selectWidgetPlan(store.getState()), publishedPlan)) {
			void task.runNow();
		}
	});

	function stop(): Promise<void> {
		unsubscribeFromForeground();
		unsubscribeFromStore();
		return task.stop();
	}

	void task.runNow();
	return { refreshWidget: task.runNow, stop };
}
