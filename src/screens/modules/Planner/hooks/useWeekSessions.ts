import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { useMemo } from "react";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { selectWeekSessions } from "@/store/selectors/planSelectors";

/** Returns the stored and computed sessions of the week that contains `date`. */
export function useWeekSessions(date: CalendarDate): Session[] {
	const state = useFocusedUserState();
	return useMemo(() => selectWeekSessions(state, getWeekStartDate(date)), [state, date]);
}
