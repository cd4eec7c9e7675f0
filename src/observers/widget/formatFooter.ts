import truncate from "lodash/truncate";
import uniqBy from "lodash/uniqBy";
import { formatDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import type { WidgetSession } from "./selectWidgetPlan";

/** About one line of the medium widget. Neither platform lets the layout measure text. */
const MAX_FOOTER_LENGTH = 44;
const MAX_NAME_LENGTH = 16;
const MAX_DAY_COUNT = 3;

/** Returns as many whole days as fit after `prefix`, as in "Sat Pottery · Mon Guitar +1". */
export function formatDaySummaries(sessions: WidgetSession[], prefix = ""): string {
	let footer = prefix;
	for (const { date, name } of uniqBy(sessions, "date").slice(0, MAX_DAY_COUNT)) {
		const count = sessions.filter((session) => session.date === date).length;
		const summary = getText("widget.daySummary", {
			weekday: formatDate(date, "shortWeekday"),
			name: truncate(name, { length: MAX_NAME_LENGTH, separator: " ", omission: "…" }),
			count,
			otherCount: count - 1,
		});
		const longerFooter = joinCaption(footer, summary);
		if (longerFooter.length > MAX_FOOTER_LENGTH) {
			break;
		}
		footer = longerFooter;
	}
	return footer;
}

/** Returns "+2 more", or an empty string if `count` is not positive. */
export function formatRemainingCount(count: number): string {
	return count > 0 ? getText("widget.more", { count }) : "";
}
