import type { Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import HatchPattern from "@/components/HatchPattern";
import SessionMark from "@/components/SessionMark";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { formatWeekdays } from "@/i18n/formatHobby";
import { joinLabel } from "../../utils/formatLabel";

const HEIGHT = 36;

type Props = { hobby: Hobby; unavailableWeekdays: readonly Weekday[] };

/** The weekdays of a hobby's usual week. */
export default function ScheduleRow({ hobby, unavailableWeekdays }: Props): ReactNode {
	function renderMark(weekday: Weekday): ReactNode {
		if (hobby.weekdays.includes(weekday)) {
			return <SessionMark hobby={hobby} state="planned" />;
		}
		if (unavailableWeekdays.includes(weekday)) {
			return <HatchPattern style={styles.hatch} />;
		}
		return <SessionMark hobby={hobby} state={undefined} />;
	}

	return (
		<View
			accessible
			aria-label={joinLabel(hobby.name, formatWeekdays(hobby.weekdays))}
			style={styles.row}
		>
			{WEEKDAYS.map((weekday) => (
				<View key={weekday} style={styles.cell}>
					{renderMark(weekday)}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", height: HEIGHT },
	cell: { flex: 1, alignItems: "center", justifyContent: "center" },
	hatch: { width: "88%", height: HEIGHT },
});
