import type { CalendarDate } from "@whittle/contract/primitives";
import { findTimeOffEndDate } from "@/domain/planning/findTimeOffEndDate";
import { getUpcomingRange } from "@/domain/planning/planWindow";
import type { WidgetPlan, WidgetSession } from "./selectWidgetPlan";

/** The part of a plan that one timeline entry shows: the sessions that Home lists at that time. */
export type WidgetDay = {
	today: CalendarDate;
	/** Null unless today is time off. */
	timeOffEndDate: CalendarDate | null;
	tonightSessions: WidgetSession[];
	todaySessions: WidgetSession[];
	laterSessions: WidgetSession[];
};

export function getWidgetDay(plan: WidgetPlan): WidgetDay {
	const { today, timeOff, sessions } = plan;
	const { endDate } = getUpcomingRange(today);
	return {
		today,
		timeOffEndDate: findTimeOffEndDate(timeOff, today),
		tonightSessions: listTonightSessions(plan),
		todaySessions: sessions.filter(({ date }) => date === today),
		laterSessions: sessions.filter(({ date }) => date > today && date <= endDate),
	};
}

/** Lists yesterday's planned sessions while that day is not over. */
export function listTonightSessions({ sessions, openDate, today }: WidgetPlan): WidgetSession[] {
	return sessions.filter(
		({ date, state }) => date >= openDate && date < today && state === "planned",
	);
}
