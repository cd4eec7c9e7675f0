import type { CalendarDate, TimeOfDay } from "@whittle/contract/primitives";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export const DEFAULT_REMINDER_TIME: TimeOfDay = "18:00";

export function toTimeOfDay(instant: Date): TimeOfDay {
	return lightFormat(instant, "HH:mm");
}

/** Returns the instant at which the phone's clock reads `time` on `date`. */
export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): Date {
	return parseISO(`${date}T${time}`);
}
