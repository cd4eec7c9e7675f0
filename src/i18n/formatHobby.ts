import type { Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import { DAYS_PER_WEEK } from "@/domain/calendar/calendarDate";
import { formatWeekday } from "./formatDate";
import { formatList } from "./formatList";
import { getText } from "./getText";

export function formatWeekdays(weekdays: readonly Weekday[]): string {
	return formatList(weekdays.map((weekday) => formatWeekday(weekday, "shortWeekday")));
}

/** Returns "Paused", "Every day", "3 a week" or "Tue and Sat". */
export function formatSchedule({ archived, perWeek, weekdays }: Hobby): string {
	if (archived) {
		return getText("plan.paused");
	}
	if ((perWeek ?? weekdays.length) === DAYS_PER_WEEK) {
		return getText("hobby.everyDay");
	}
	return perWeek === null ? formatWeekdays(weekdays) : getText("hobby.perWeek", { count: perWeek });
}
