import type { CalendarDate } from "@whittle/contract/primitives";
import type { CalendarMonth } from "@/domain/calendar/calendarDate";

export type ProgressParams = {
	HobbyDetail: { hobbyId: string; month?: CalendarMonth };
	Journal: { hobbyId: string } | undefined;
	Gallery: { hobbyId: string };
	WeekChart: { hobbyId?: string; date?: CalendarDate };
	MonthHobbies: { hobbyIds: string[]; month: CalendarMonth };
	DaySessions: { date: CalendarDate; sessionIds: string[] };
};
