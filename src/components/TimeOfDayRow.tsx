import type { TimeOfDay } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { combineDateAndTime, toTimeOfDay } from "@/domain/calendar/timeOfDay";
import { useServices } from "@/hooks/useRuntime";
import ListRow from "./ListRow";

/** A date with no daylight saving transition, so that every time of day exists on it. */
const REFERENCE_DATE = "2026-01-07";

type Props = {
	label: string;
	caption?: string;
	time: TimeOfDay;
	onChange: (time: TimeOfDay) => void;
};

/** A row with the system's time picker. */
export default function TimeOfDayRow({ label, caption, time, onChange }: Props): ReactNode {
	const { DateTimeField } = useServices();
	return (
		<ListRow
			icon="time-outline"
			title={label}
			caption={caption}
			trailing={
				<DateTimeField
					mode="time"
					label={label}
					value={combineDateAndTime(REFERENCE_DATE, time)}
					onChange={(value) => onChange(toTimeOfDay(value))}
				/>
			}
		/>
	);
}
