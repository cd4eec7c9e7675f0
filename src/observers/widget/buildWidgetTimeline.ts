import type { CalendarDate } from "@whittle/contract/primitives";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";
import { addDays, DAY_END_HOUR, listDates } from "@/domain/calendar/calendarDate";
import { findTimeOffEndDate } from "@/domain/planning/findTimeOffEndDate";
import type { WidgetTimeline } from "@/services/widget";
import { buildWidgetPages } from "./buildWidgetPages";
import { listTonightSessions } from "./getWidgetDay";
import type { WidgetPlan } from "./selectWidgetPlan";

export function buildWidgetTimeline(plan: WidgetPlan): WidgetTimeline {
	const laterEntries = listLaterDates(plan).flatMap((date) =>
		buildDayEntries({ ...plan, today: date, openDate: addDays(date, -1) }),
	);
	return [...buildDayEntries(plan), ...laterEntries];
}

/** The last date is after the plan and after any time off, because its entry never expires. */
function listLaterDates({ today, endDate, timeOff }: WidgetPlan): CalendarDate[] {
	const dateAfterPlan = addDays(endDate, 1);
	const dates = listDates(addDays(today, 1), dateAfterPlan);
	const timeOffEndDate = findTimeOffEndDate(timeOff, dateAfterPlan);
	return timeOffEndDate === null ? dates : [...dates, addDays(timeOffEndDate, 1)];
}

/** Returns an entry for midnight and, if that lists yesterday's sessions, one for when they end. */
function buildDayEntries(plan: WidgetPlan): WidgetTimeline {
	const midnight = parseISO(plan.today);
	const midnightEntry = { startsAt: midnight, pages: buildWidgetPages(plan) };
	if (listTonightSessions(plan).length === 0) {
		return [midnightEntry];
	}
	const morningEntry = {
		startsAt: setHours(midnight, DAY_END_HOUR),
		pages: buildWidgetPages({ ...plan, openDate: plan.today }),
	};
	return [midnightEntry, morningEntry];
}
