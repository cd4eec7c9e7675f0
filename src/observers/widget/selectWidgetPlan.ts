import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { getStoredRange } from "@/domain/planning/planWindow";
import { getDisplayDate } from "@/domain/records";
import { formatSessionDuration } from "@/i18n/formatSession";
import { selectActiveHobbies, selectHobby } from "@/store/selectors/hobbySelectors";
import { selectSessionsInRange } from "@/store/selectors/planSelectors";
import type { UserState } from "@/store/userStore";

export type WidgetSession = {
	id: string;
	date: CalendarDate;
	name: string;
	color: string;
	isDone: boolean;
	/** Empty unless the session is done and has a duration. */
	durationLabel: string;
};

/** The part of the state that the widget shows. Equal plans yield equal timelines. */
export type WidgetPlan = {
	today: CalendarDate;
	hasActiveHobbies: boolean;
	sessions: WidgetSession[];
};

export function selectWidgetPlan(state: UserState): WidgetPlan {
	return {
		today: state.today,
		hasActiveHobbies: selectActiveHobbies(state).length > 0,
		sessions: selectSessionsInRange(state, getStoredRange(state.today))
			.filter(({ status }) => status !== "skipped")
			.flatMap((session) => selectWidgetSession(state, session) ?? []),
	};
}

function selectWidgetSession(state: UserState, session: Session): WidgetSession | null {
	const hobby = selectHobby(state, session.hobbyId);
	const date = getDisplayDate(session);
	if (!hobby || date === null) {
		return null;
	}
	const isDone = session.status === "done";
	return {
		id: session.id,
		date,
		name: hobby.name,
		color: hobby.color,
		isDone,
		durationLabel: isDone && session.durationSec !== null ? formatSessionDuration(session) : "",
	};
}
