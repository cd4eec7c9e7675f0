import type { CalendarDate } from "@whittle/contract/primitives";
import { addDays } from "@/domain/calendar/calendarDate";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { WidgetRow } from "@/services/widget";
import type { WidgetSession } from "./selectWidgetPlan";
import { buildSessionLink } from "./widgetLinks";

export function buildCheckableRow(session: WidgetSession, day: string): WidgetRow {
	const { name, state } = session;
	return {
		...buildRow(session, day),
		checkbox: {
			isChecked: state === "done",
			uncheckedLabel: getText("widget.markDone", { name }),
			checkedLabel: getText("session.completed", { name }),
		},
	};
}

export function buildLaterRow(session: WidgetSession, today: CalendarDate): WidgetRow {
	const isTomorrow = session.date === addDays(today, 1);
	const day = isTomorrow ? getText("calendar.tomorrow") : formatDate(session.date, "weekday");
	return buildRow(session, day);
}

function buildRow(session: WidgetSession, day: string): WidgetRow {
	const { id, name, color } = session;
	return { sessionId: id, name, color, caption: day, link: buildSessionLink(session, day) };
}
