import type { Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import intersection from "lodash/intersection";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { formatWeekdays } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import { selectActiveHobbies } from "@/store/selectors/hobbySelectors";
import { SPACING } from "@/theme/metrics";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";
import { useSchedulePreview } from "../../hooks/useSchedulePreview";
import CurrentWeekPreview from "./CurrentWeekPreview";
import PreviewDay from "./PreviewDay";
import PreviewNote from "./PreviewNote";

type Props = { hobbyId: string };

/** Shows the week that saving the form would produce. */
export default function WeekPreview({ hobbyId }: Props): ReactNode {
	const { previewState, movesMessage } = useSchedulePreview(hobbyId);
	const [color, icon] = useWatch<HobbyFormValues, ["color", "icon"]>({ name: ["color", "icon"] });
	const { unavailableWeekdays } = previewState.user;
	const activeHobbies = selectActiveHobbies(previewState);
	const savedHobby = activeHobbies.find(({ id }) => id === hobbyId);

	if (!savedHobby) {
		return <PreviewNote icon="pause-circle-outline" message={getText("editor.pausedNote")} />;
	}

	const editedHobby = { ...savedHobby, name: getText("editor.thisHobby"), color, icon };
	const hobbies = [editedHobby, ...activeHobbies.filter(({ id }) => id !== hobbyId)];
	const overflowMessage = formatOverflow(editedHobby, unavailableWeekdays);

	return (
		<View style={styles.preview}>
			<AppText variant="caption" color="textMuted">
				{getText("editor.preview")}
			</AppText>
			<View style={styles.days}>
				{WEEKDAYS.map((weekday) => (
					<PreviewDay
						key={weekday}
						weekday={weekday}
						hobbies={hobbies.filter(({ weekdays }) => weekdays.includes(weekday))}
						editedHobbyId={hobbyId}
						isUnavailable={unavailableWeekdays.includes(weekday)}
					/>
				))}
			</View>
			<CurrentWeekPreview hobby={editedHobby} previewState={previewState} />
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
		count: WEEKDAYS.length - unavailableWeekdays.length,
		perWeek,
		weekdays: formatWeekdays(overflowWeekdays),
	});
}

const styles = StyleSheet.create({
	preview: { gap: SPACING.sm },
	days: { flexDirection: "row" },
});
