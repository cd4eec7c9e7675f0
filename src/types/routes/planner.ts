import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";

export type PlannerParams = {
	HobbyEditor: { hobbyId?: string; starter?: Pick<Hobby, "name" | "icon" | "color"> } | undefined;
	PlanDay: { hobbyId: string; date: CalendarDate };
	MoveSession: { sessionId: string; date: CalendarDate };
	ExtraSession: { initialDate: CalendarDate };
};
