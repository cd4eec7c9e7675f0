import range from "lodash/range";
import { HOME_URL } from "@/domain/links";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { PlanPage, WidgetPages, WidgetRow } from "@/services/widget";
import { buildCheckableRow, buildLaterRow } from "./buildRows";
import { formatDaySummaries, formatRemainingCount } from "./formatFooter";
import { formatProgress, formatTimeOff } from "./formatTitle";
import type { WidgetDay } from "./getWidgetDay";
import type { WidgetSession } from "./selectWidgetPlan";
import { buildCameraLink } from "./widgetLinks";

const MEDIUM_ROW_CAPACITY = 2;
const LARGE_ROW_CAPACITY = 6;

type Titles = Pick<PlanPage, "title" | "titlesByCompletionCount">;
type PageContent = Titles & Pick<PlanPage, "rows" | "rowCapacity" | "footer" | "overflowFooter">;
type RowList = { rows: WidgetRow[]; remainingSessions: WidgetSession[] };

export function buildPlanPages(day: WidgetDay): WidgetPages {
	const header = {
		kind: "plan",
		dateLabel: formatDate(day.today, "shortDate"),
		homeUrl: HOME_URL,
		cameraLink: buildCameraLink(),
	} as const;
	return {
		medium: { ...header, ...buildMediumContent(day) },
		large: { ...header, ...buildLargeContent(day) },
	};
}

function buildMediumContent(day: WidgetDay): PageContent {
	// Under a title that says "Today", a row's caption is free for its duration.
	const showsDurations = day.tonightSessions.length === 0;
	const { rows, remainingSessions } = buildRowList(day, MEDIUM_ROW_CAPACITY, { showsDurations });
	const overflowCount = rows.length - MEDIUM_ROW_CAPACITY;
	const footer = formatDaySummaries(remainingSessions);
	return {
		...formatMediumTitles(day),
		rows,
		rowCapacity: MEDIUM_ROW_CAPACITY,
		footer,
		overflowFooter:
			overflowCount > 0
				? formatDaySummaries(
						remainingSessions,
						getText("widget.moreToday", { count: overflowCount }),
					)
				: footer,
	};
}

function buildLargeContent(day: WidgetDay): PageContent {
	const { today, timeOffEndDate } = day;
	const { rows, remainingSessions } = buildRowList(day, LARGE_ROW_CAPACITY, {
		showsDurations: false,
	});
	return {
		title: timeOffEndDate ? formatTimeOff(timeOffEndDate, today) : getText("widget.upcomingTitle"),
		rows,
		rowCapacity: LARGE_ROW_CAPACITY,
		footer: formatRemainingCount(remainingSessions.length),
		overflowFooter: formatRemainingCount(
			rows.length + remainingSessions.length - LARGE_ROW_CAPACITY,
		),
	};
}

function formatMediumTitles({
	today,
	timeOffEndDate,
	tonightSessions,
	todaySessions,
}: WidgetDay): Titles {
	if (tonightSessions.length > 0) {
		return { title: getText("widget.tonight") };
	}
	if (timeOffEndDate !== null && todaySessions.length === 0) {
		return { title: formatTimeOff(timeOffEndDate, today) };
	}
	const totalCount = todaySessions.length;
	const doneCount = todaySessions.filter(({ state }) => state === "done").length;
	return {
		title: formatProgress(doneCount, totalCount),
		titlesByCompletionCount: range(doneCount, totalCount + 1).map((count) =>
			formatProgress(count, totalCount),
		),
	};
}

function buildRowList(
	{ today, tonightSessions, todaySessions, laterSessions }: WidgetDay,
	rowCapacity: number,
	{ showsDurations }: { showsDurations: boolean },
): RowList {
	const tonightRows = tonightSessions.map((session) =>
		buildCheckableRow(session, getText("widget.tonight")),
	);
	const todayRows = todaySessions.map((session) => {
		const row = buildCheckableRow(session, getText("calendar.today"));
		return showsDurations ? { ...row, caption: session.durationLabel } : row;
	});
	const laterRowCount = Math.max(rowCapacity - tonightRows.length - todayRows.length, 0);
	const laterRows = laterSessions
		.slice(0, laterRowCount)
		.map((session) => buildLaterRow(session, today));
	return {
		rows: [...tonightRows, ...todayRows, ...laterRows],
		remainingSessions: laterSessions.slice(laterRowCount),
	};
}
