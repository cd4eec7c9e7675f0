import type { CalendarDate } from "@whittle/contract/primitives";

export type PlannerParams = {
	HobbyEditor: { hobbyId: string } | undefined;
	PlanDay: { hobbyId: string; date: CalendarDate };
	MoveSession: { sessionId: string; date: CalendarDate };
	ExtraSession: { initialDate: CalendarDate };
};
