import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";

export type PlannerParams = {
	HobbyEditor: { hobbyId?: string; starter?: Pick<Hobby, "name" | "icon" | "color"> } | undefined;
	PlanDay: { hobbyId: string; date: CalendarDate };
	MoveSession: { sessionId: string; date: CalendarDate };
	/** `initialDate` defaults to the store's openDate. */
	ExtraSession: { initialDate: CalendarDate } | undefined;
	Review: undefined;
	BusyDay: { date: CalendarDate };
	/** Shows the month of `date`, which starts the selection if `isDateSelected` is set. */
	TimeOff: { date: CalendarDate; isDateSelected: boolean };
	UnavailableDays: undefined;
};
