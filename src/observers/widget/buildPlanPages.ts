import type { CalendarDate } from "@whittle/contract/primitives";
import partition from "lodash/partition";
import uniqBy from "lodash/uniqBy";
import { HOME_URL } from "@/domain/links";
import { formatDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import type { PlanPage, WidgetPages, WidgetRow } from "@/services/widget";
import { buildLaterRow, buildTodayRow } from "./buildRows";
import type { WidgetSession } from "./selectWidgetPlan";
import { buildCameraLink } from "./widgetLinks";

const MEDIUM_ROW_CAPACITY = 2;
const LARGE_ROW_CAPACITY = 6;
const FOOTER_DAY_COUNT = 3;

type PageOptions = Pick<PlanPage, "title" | "nextTitles" | "rowCapacity"> & {
	todayRows: WidgetRow[];
};

/** `sessions` are those of `today` and the following days, in order of date. */
export function buildPlanPages(sessions: WidgetSession[], today: CalendarDate): WidgetPages {
	const [todaySessions, laterSessions] = partition(sessions, ({ date }) => date === today);
	const [doneSessions, plannedSessions] = partition(todaySessions, ({ isDone }) => isDone);
	return {
		medium: buildPage(laterSessions, today, {
			title: formatProgress(doneSessions.length, todaySessions.length),
			nextTitles: plannedSessions.map((_, index) =>
				formatProgress(doneSessions.length + index + 1, todaySessions.length),
			),
			todayRows: todaySessions.map((session) => buildTodayRow(session, session.durationLabel)),
			rowCapacity: MEDIUM_ROW_CAPACITY,
		}),
		large: buildPage(laterSessions, today, {
			title: getText("widget.upcomingTitle"),
			nextTitles: [],
			todayRows: todaySessions.map((session) => buildTodayRow(session, getText("calendar.today"))),
			rowCapacity: LARGE_ROW_CAPACITY,
		}),
	};
}

function buildPage(
	laterSessions: WidgetSession[],
	today: CalendarDate,
	{ title, nextTitles, todayRows, rowCapacity }: PageOptions,
): PlanPage {
	const laterRows = laterSessions
		.slice(0, Math.max(rowCapacity - todayRows.length, 0))
		.map((session) => buildLaterRow(session, today));
	const footer = formatFooter(laterSessions.slice(laterRows.length));
	const overflowCount = todayRows.length - rowCapacity;
	return {
		kind: "plan",
		title,
		nextTitles,
		dateLabel: formatDate(today, "shortDate"),
		homeUrl: HOME_URL,
		cameraLink: buildCameraLink(),
		rows: [...todayRows, ...laterRows],
		rowCapacity,
		footer,
		overflowFooter: joinCaption(
			overflowCount > 0 && getText("widget.moreToday", { count: overflowCount }),
			footer,
		),
	};
}

/** Returns "Today · 1 of 2" or "Today · Rest day". */
function formatProgress(doneCount: number, totalCount: number): string {
	return joinCaption(
		getText("calendar.today"),
		getText(totalCount === 0 ? "home.restDay" : "widget.progress", { doneCount, totalCount }),
	);
}

/** Returns a summary such as "Sat Pottery · Sun Guitar · Mon Guitar +1". */
function formatFooter(sessions: WidgetSession[]): string {
	const summaries = uniqBy(sessions, "date")
		.slice(0, FOOTER_DAY_COUNT)
		.map(({ date, name }) => {
			const count = sessions.filter((session) => session.date === date).length;
			const weekday = formatDate(date, "shortWeekday");
			return getText("widget.daySummary", { weekday, name, count, otherCount: count - 1 });
		});
	return joinCaption(...summaries);
}
