import type {
	WidgetCompletions,
	WidgetPages,
	WidgetService,
	WidgetTimeline,
} from "@/services/widget";

export type FakeWidget = WidgetService & {
	publishCount: number;
	/** Returns the pages that are displayed at `now`, or undefined if no entry has started. */
	getPages: (now?: Date) => WidgetPages | undefined;
	/** Records a completion without notifying the app, as the iOS widget extension does. */
	recordCompletion: (sessionId: string, completedAt?: Date) => void;
};

export function createFakeWidget(): FakeWidget {
	let timeline: WidgetTimeline | undefined;
	let completions: WidgetCompletions = {};
	const widget: FakeWidget = {
		publishCount: 0,
		readCompletions: async () => completions,
		async publishTimeline(nextTimeline, nextCompletions) {
			timeline = nextTimeline;
			completions = nextCompletions;
			widget.publishCount += 1;
		},
		getPages: (now = new Date()) => timeline?.findLast(({ startsAt }) => startsAt <= now)?.pages,
		recordCompletion(sessionId, completedAt = new Date()) {
			completions = { ...completions, [sessionId]: completedAt.toISOString() };
		},
	};
	return widget;
}
