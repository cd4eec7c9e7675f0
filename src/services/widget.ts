import type { Instant } from "@whittle/contract/primitives";

// iOS stores a page in a property list, so no value in it may be null or undefined.

/** `label` is the accessibility label. */
export type WidgetLink = { url: string; label: string };

export type WidgetCheckbox = { isChecked: boolean; uncheckedLabel: string; checkedLabel: string };

export type WidgetRow = {
	sessionId: string;
	name: string;
	color: string;
	caption: string;
	link: WidgetLink;
	/** Only tonight's and today's sessions have one. */
	checkbox?: WidgetCheckbox;
};

type PageHeader = { title: string; homeUrl: string; cameraLink?: WidgetLink };

/** Each is also the name of an SF Symbol. */
export type NoticeIcon = "airplane" | "calendar";

export type NoticePage = PageHeader & {
	kind: "notice";
	/** Only the large widget has room for one. */
	icon?: NoticeIcon;
	heading: string;
	message: string;
};

export type PlanPage = PageHeader & {
	kind: "plan";
	/** The title once the widget has recorded 0, 1, ... completions. Absent if `title` is constant. */
	titlesByCompletionCount?: string[];
	dateLabel: string;
	/** All of tonight's and today's sessions, then later ones up to `rowCapacity`. */
	rows: WidgetRow[];
	rowCapacity: number;
	/** Summarizes the sessions after `rows`. */
	footer: string;
	/** Replaces `footer` in a layout that cannot scroll, and so shows only `rowCapacity` rows. */
	overflowFooter: string;
};

export type WidgetPage = NoticePage | PlanPage;
export type WidgetPages = { medium: WidgetPage; large: WidgetPage };
export type WidgetEntry = { startsAt: Date; pages: WidgetPages };

/** The current entry, then one for each coming change of day. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

/** The time of each completion, by session id. */
export type WidgetCompletions = Record<string, Instant>;

export type WidgetService = {
	/** Returns the completions that the widget has recorded outside the store. */
	readCompletions: () => Promise<WidgetCompletions>;
	/** Replaces the widget's timeline and its recorded completions. */
	publishTimeline: (timeline: WidgetTimeline, completions: WidgetCompletions) => Promise<void>;
};
