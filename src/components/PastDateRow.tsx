import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { combineDateAndTime } from "@/domain/calendar/timeOfDay";
import { useServices } from "@/hooks/useRuntime";
import { useToday } from "@/hooks/useUserStore";
import ListRow from "./ListRow";

type Props = { label: string; date: CalendarDate; onChange: (date: CalendarDate) => void };

/** A row with the system's date picker, limited to today and earlier. */
export default function PastDateRow({ label, date, onChange }: Props): ReactNode {
	const { DateTimeField } = useServices();
	const today = useToday();
	return (
		<ListRow
			icon="calendar-outline"
			title={label}
			trailing={
				<DateTimeField
					mode="date"
					label={label}
					value={combineDateAndTime(date, "12:00")}
					maximumDate={combineDateAndTime(today, "23:59")}
					onChange={(value) => onChange(toCalendarDate(value))}
				/>
			}
		/>
	);
}
