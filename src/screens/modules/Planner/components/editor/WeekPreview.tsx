import unionBy from "lodash/unionBy";
import { type ReactNode, useMemo } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToday, useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { previewHobby } from "@/store/actions/hobbyActions";
import { selectActiveHobbies } from "@/store/selectors/hobbySelectors";
import { SPACING } from "@/theme/metrics";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";
import { formatMovedHobbies } from "../../utils/formatMovedHobbies";
import PreviewDay from "./PreviewDay";

type Props = { hobbyId: string };

/** Shows the week that saving the form would produce. */
export default function WeekPreview({ hobbyId }: Props): ReactNode {
	const store = useUserStore();
	const today = useToday();
	const activeHobbies = useUserState(selectActiveHobbies);
	const { control, getValues } = useFormContext<HobbyFormValues>();
	const [name, color, icon] = useWatch({ control, name: ["name", "color", "icon"] });
	const [scheduleMode, weekdays, perWeek] = useWatch({
		control,
		name: ["scheduleMode", "weekdays", "perWeek"],
	});

	// The search depends on the schedule only, so typing a name does not repeat it.
	const { hobby, movedHobbies, otherHobbies } = useMemo(() => {
		const change = previewHobby(store, hobbyId, {
			...getValues(),
			scheduleMode,
			weekdays,
			perWeek,
		});
		const hobbies = unionBy(change.movedHobbies, activeHobbies, "id");
		return { ...change, otherHobbies: hobbies.filter(({ id }) => id !== hobbyId) };
	}, [store, hobbyId, activeHobbies, getValues, scheduleMode, weekdays, perWeek]);

	const moves = formatMovedHobbies(movedHobbies, today);
	useAnnouncement(moves);

	if (hobby.archived) {
		return (
			<AppText variant="caption" color="textMuted">
				{getText("editor.pausedNote")}
			</AppText>
		);
	}

	const editedHobby = { ...hobby, name: name.trim() || getText("editor.newTitle"), color, icon };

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
						hobbies={[editedHobby, ...otherHobbies].filter(({ weekdays }) =>
							weekdays.includes(weekday),
						)}
						editedHobbyId={hobbyId}
					/>
				))}
			</View>
			{moves !== null && (
				<View style={styles.notice}>
					<Icon name="swap-horizontal" size={18} color="primary" />
					<AppText variant="caption" color="textMuted" style={styles.noticeText}>
						{moves}
					</AppText>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	preview: { gap: SPACING.sm },
	days: { flexDirection: "row", alignItems: "flex-end" },
	notice: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	noticeText: { flex: 1 },
});
