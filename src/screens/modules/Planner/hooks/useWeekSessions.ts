import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { useMemo } from "react";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { useUserState } from "@/hooks/useUserStore";
import { selectPlanState, selectWeekSessions } from "@/store/selectors/planSelectors";

/** Returns the stored and computed sessions of the week that contains `date`. */
export function useWeekSessions(date: CalendarDate): Session[] {
	const planState = useUserState(selectPlanState);
	return useMemo(() => selectWeekSessions(planState, getWeekStartDate(date)), [planState, date]);
}
