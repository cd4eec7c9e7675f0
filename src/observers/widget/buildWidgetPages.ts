import { getUpcomingRange } from "@/domain/planning/planWindow";
import { getText } from "@/i18n/getText";
import type { WidgetPages } from "@/services/widget";
import { buildNoticePages, getNotice } from "./buildNoticePages";
import { buildPlanPages } from "./buildPlanPages";
import { formatTimeOff } from "./formatTitle";
import { getWidgetDay } from "./getWidgetDay";
import type { WidgetPlan } from "./selectWidgetPlan";

/** Returns what the widget shows at the `today` and `openDate` of `plan`. */
export function buildWidgetPages(plan: WidgetPlan): WidgetPages {
	const day = getWidgetDay(plan);
	const { today, timeOffEndDate, tonightSessions, todaySessions, laterSessions } = day;
	if (tonightSessions.length + todaySessions.length + laterSessions.length > 0) {
		return buildPlanPages(day);
	}

	const options = { hasCamera: plan.hasActiveHobbies };
	if (timeOffEndDate !== null) {
		const heading = formatTimeOff(timeOffEndDate, today);
		const message = getText("widget.timeOffMessage");
		return buildNoticePages({ icon: "airplane", heading, message }, options);
	}
	const isOutdated = plan.hasActiveHobbies && getUpcomingRange(today).endDate > plan.endDate;
	return buildNoticePages(getNotice(isOutdated ? "outdated" : "nothingPlanned"), options);
}
