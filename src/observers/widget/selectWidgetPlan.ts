import type { CalendarDate } from "@whittle/contract/primitives";
import pick from "lodash/pick";
import type { DateRange } from "@/domain/calendar/dateRange";
import type { PlanEntry, SessionState } from "@/domain/planning/planEntry";
import { getStoredRange } from "@/domain/planning/planWindow";
import { getDisplayDate } from "@/domain/records";
import { formatSessionDuration } from "@/i18n/formatSession";
import { selectActiveHobbies, selectHobby } from "@/store/selectors/hobbySelectors";
import { selectVisibleEntries } from "@/store/selectors/planSelectors";
import { selectTimeOff } from "@/store/selectors/weekSelectors";
import type { UserState } from "@/store/userStore";

const LISTED_STATES: SessionState[] = ["planned", "done", "replaced"];

export type WidgetSession = {
	id: string;
	date: CalendarDate;
	name: string;
	color: string;
	/** "replaced" only for a session that stays visible because it has content. */
	state: SessionState;
	/** Empty unless the session is done and has a duration. */
	durationLabel: string;
};

/** The part of the state that the widget shows. Equal plans yield equal timelines. */
export type WidgetPlan = Pick<UserState, "today" | "openDate"> & {
	/** The last date whose sessions are known. */
	endDate: CalendarDate;
	hasActiveHobbies: boolean;
	timeOff: DateRange[];
	/** In order of date. */
	sessions: WidgetSession[];
};

export function selectWidgetPlan(state: UserState): WidgetPlan {
	const { today, openDate } = state;
	const { endDate } = getStoredRange(today);
	return {
		today,
		openDate,
		endDate,
		hasActiveHobbies: selectActiveHobbies(state).length > 0,
		timeOff: selectTimeOff(state).map((range) => pick(range, "startDate", "endDate")),
		sessions: selectVisibleEntries(state, { startDate: openDate, endDate })
			.filter((entry) => LISTED_STATES.includes(entry.state))
			.flatMap((entry) => selectWidgetSession(state, entry) ?? []),
	};
}

function selectWidgetSession(state: UserState, entry: PlanEntry): WidgetSession | null {
	const { session } = entry;
	const hobby = selectHobby(state, session.hobbyId);
	const date = getDisplayDate(session);
	if (!hobby || date === null) {
		return null;
	}
	const hasDuration = entry.state === "done" && session.durationSec !== null;
	return {
		id: session.id,
		date,
		name: hobby.name,
		color: hobby.color,
		state: entry.state,
		durationLabel: hasDuration ? formatSessionDuration(session) : "",
	};
}
