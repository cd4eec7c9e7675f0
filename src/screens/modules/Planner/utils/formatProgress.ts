import type { CalendarDate } from "@whittle/contract/primitives";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { isEmptyWeek, type WeekProgress } from "@/domain/planning/classifySessions";
import { formatRelativeWeek } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import type { SessionProgress } from "@/store/selectors/entrySelectors";

/** Returns "2 of 4", or "2 sessions" for a week without a goal. */
export function formatProgress({ doneCount, goalCount }: WeekProgress): string {
	return goalCount === 0
		? getText("session.count", { count: doneCount })
		: getText("goal.ratio", { doneCount, goalCount });
}

/** Returns "2 of 4 this week", "Week complete" or "1 of 4 · Next week". */
export function formatSessionProgress(progress: SessionProgress, today: CalendarDate): string {
	const { doneCount, goalCount, weekStartDate } = progress;
	if (isEmptyWeek(progress)) {
		return getText("plan.extraSession");
	}
	if (doneCount === goalCount) {
		return getText("goal.met");
	}
	return weekStartDate === getWeekStartDate(today)
		? getText("goal.thisWeek", { progress: formatProgress(progress) })
		: joinCaption(formatProgress(progress), formatRelativeWeek(weekStartDate, today));
}
