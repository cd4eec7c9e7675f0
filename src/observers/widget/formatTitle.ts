import type { CalendarDate } from "@whittle/contract/primitives";
import { formatNearbyDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";

/** Returns "Today · 1 of 2" or "Today · Rest day". */
export function formatProgress(doneCount: number, totalCount: number): string {
	return joinCaption(
		getText("calendar.today"),
		getText(totalCount === 0 ? "widget.restDay" : "widget.progress", { doneCount, totalCount }),
	);
}

/** Returns "Away until Saturday" or "Away until Sat 23 Jan". */
export function formatTimeOff(endDate: CalendarDate, today: CalendarDate): string {
	return endDate === today
		? getText("widget.awayToday")
		: getText("widget.awayUntil", { date: formatNearbyDate(endDate, today, "weekday") });
}
