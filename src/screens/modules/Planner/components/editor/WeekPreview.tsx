import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { getText } from "@/i18n/getText";
import { selectActiveHobbies } from "@/store/selectors/hobbySelectors";
import type { UserState } from "@/store/userStore";
import { SPACING } from "@/theme/metrics";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";
import CurrentWeekPreview from "./CurrentWeekPreview";
import PreviewDay from "./PreviewDay";

type Props = { hobby: Hobby; previewState: UserState };

/** Shows the week that saving the form would produce. */
export default function WeekPreview({ hobby, previewState }: Props): ReactNode {
	const [color, icon] = useWatch<HobbyFormValues, ["color", "icon"]>({ name: ["color", "icon"] });
	const editedHobby = { ...hobby, name: getText("editor.thisHobby"), color, icon };
	const otherHobbies = selectActiveHobbies(previewState).filter(({ id }) => id !== hobby.id);
	const hobbies = [editedHobby, ...otherHobbies];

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
						editedHobbyId={hobby.id}
						isUnavailable={previewState.user.unavailableWeekdays.includes(weekday)}
					/>
				))}
			</View>
			<CurrentWeekPreview hobby={editedHobby} previewState={previewState} />
		</View>
	);
}

const styles = StyleSheet.create({
	preview: { gap: SPACING.sm },
	days: { flexDirection: "row" },
});
