import type { CalendarDate } from "@whittle/contract/primitives";
import { parseISO } from "date-fns/parseISO";
import { addDays, listDates } from "@/domain/calendar/calendarDate";
import { getStoredRange, getUpcomingRange, isInRange } from "@/domain/planning/planWindow";
import type { WidgetEntry, WidgetPages, WidgetTimeline } from "@/services/widget";
import { buildNoticePages } from "./buildNoticePages";
import { buildPlanPages } from "./buildPlanPages";
import type { WidgetPlan } from "./selectWidgetPlan";

/** The last entry starts the day after the stored plan ends, so no past day stays as "Today". */
export function buildWidgetTimeline(plan: WidgetPlan): WidgetTimeline {
	const { endDate } = getStoredRange(plan.today);
	const laterDates = listDates(addDays(plan.today, 1), addDays(endDate, 1));
	return [buildEntry(plan, plan.today), ...laterDates.map((date) => buildEntry(plan, date))];
}

/** Returns what the widget shows on `date`. */
export function buildWidgetPages(plan: WidgetPlan, date: CalendarDate): WidgetPages {
	const range = getUpcomingRange(date);
	const sessions = plan.sessions.filter((session) => isInRange(session.date, range));
	if (sessions.length > 0) {
		return buildPlanPages(sessions, date);
	}
	// After the stored range, an active hobby has sessions that are not generated yet.
	const isOutdated = plan.hasActiveHobbies && range.endDate > getStoredRange(plan.today).endDate;
	return buildNoticePages(isOutdated ? "outdated" : "nothingPlanned", {
		hasCamera: plan.hasActiveHobbies,
	});
}

function buildEntry(plan: WidgetPlan, date: CalendarDate): WidgetEntry {
	return { startsAt: parseISO(date), pages: buildWidgetPages(plan, date) };
}
