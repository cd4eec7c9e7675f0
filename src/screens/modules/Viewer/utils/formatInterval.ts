import type { CalendarDate } from "@whittle/contract/primitives";
import { daysInYear, monthsInYear } from "date-fns/constants";
import { countDaysBetween, DAYS_PER_WEEK } from "@/domain/calendar/calendarDate";
import { getText } from "@/i18n/getText";

/** From the largest to the smallest. */
const UNITS = [
	{ name: "years", lengthDays: daysInYear },
	{ name: "months", lengthDays: daysInYear / monthsInYear },
	{ name: "weeks", lengthDays: DAYS_PER_WEEK },
] as const;

/** Returns text such as "11 months apart", in the largest unit that fits at least twice. */
export function formatInterval(firstDate: CalendarDate, secondDate: CalendarDate): string {
	const dayCount = Math.abs(countDaysBetween(firstDate, secondDate));
	if (dayCount === 0) {
		return getText("compare.sameDay");
	}
	const unit = UNITS.find(({ lengthDays }) => dayCount >= Math.floor(2 * lengthDays));
	return unit
		? getText(`compare.interval.${unit.name}`, { count: Math.round(dayCount / unit.lengthDays) })
		: getText("compare.interval.days", { count: dayCount });
}
