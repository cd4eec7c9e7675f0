import type { Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import intersection from "lodash/intersection";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DAYS_PER_WEEK } from "@/domain/calendar/calendarDate";
import { formatWeekdays } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import { selectActiveHobbies } from "@/store/selectors/hobbySelectors";
import { ROW_GAP } from "@/theme/metrics";
import { useSchedulePreview } from "../../hooks/useSchedulePreview";
import PreviewNote from "./PreviewNote";
import WeekPreview from "./WeekPreview";

type Props = { hobbyId: string };

export default function SchedulePreview({ hobbyId }: Props): ReactNode {
	const { previewState, movesMessage } = useSchedulePreview(hobbyId);
	const hobby = selectActiveHobbies(previewState).find(({ id }) => id === hobbyId);
	const overflowMessage = hobby
		? formatOverflow(hobby, previewState.user.unavailableWeekdays)
		: null;

	return (
		<View style={styles.preview}>
			{hobby ? (
				<WeekPreview hobby={hobby} previewState={previewState} />
			) : (
				<PreviewNote icon="pause-circle-outline" message={getText("editor.pausedNote")} />
			)}
			{overflowMessage !== null && (
				<PreviewNote icon="information-circle-outline" message={overflowMessage} />
			)}
			{movesMessage !== null && <PreviewNote icon="swap-horizontal" message={movesMessage} />}
		</View>
	);
}

/** Names the unavailable weekdays that a count hobby needs to reach its count, if any. */
function formatOverflow(
	{ perWeek, weekdays }: Hobby,
	unavailableWeekdays: readonly Weekday[],
): string | null {
	const overflowWeekdays = intersection(weekdays, unavailableWeekdays);
	if (perWeek === null || overflowWeekdays.length === 0) {
		return null;
	}
	return getText("editor.overflow", {
		count: DAYS_PER_WEEK - unavailableWeekdays.length,
		perWeek,
		weekdays: formatWeekdays(overflowWeekdays),
	});
}

const styles = StyleSheet.create({
	preview: { gap: ROW_GAP },
});
