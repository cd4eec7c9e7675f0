import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import ListCard from "@/components/ListCard";
import SwitchRow from "@/components/SwitchRow";
import TimeOfDayRow from "@/components/TimeOfDayRow";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { setReminderMode } from "@/store/actions/reminderActions";
import { setDailyReminderTime } from "@/store/actions/userActions";
import { selectActiveHobbies } from "@/store/selectors/hobbySelectors";
import type { UserState } from "@/store/userStore";
import { ROW_GAP, SPACING } from "@/theme/metrics";

export default function ReminderSettings(): ReactNode {
	const { preferences, toasts } = useRuntime();
	const store = useUserStore();
	const time = useUserState((state) => state.user.dailyReminderTime);
	const count = useUserState((state) => selectHobbyIds(state, "daily").length);
	const hobbyIdsWithoutReminder = useUserState((state) => selectHobbyIds(state, "off"));

	function handleSwitchChange(isOn: boolean): void {
		setDailyReminderTime(store, isOn ? preferences.getState().lastDailyReminderTime : null);
	}

	function handleUseForAllPress(): void {
		setReminderMode(store, hobbyIdsWithoutReminder, "daily");
		toasts.showToast({
			message: getText("settings.allHobbiesReminded"),
			action: {
				label: getText("common.undo"),
				onPress: () => setReminderMode(store, hobbyIdsWithoutReminder, "off"),
			},
		});
	}

	return (
		<ListCard>
			<SwitchRow
				icon="alarm-outline"
				title={getText("settings.dailyReminder")}
				caption={
					count === 0
						? getText("settings.dailyReminderCaption")
						: getText("settings.dailyReminderUsage", { count })
				}
				value={time !== null}
				onChange={handleSwitchChange}
			/>
			{time !== null && (
				<TimeOfDayRow
					label={getText("settings.reminderTime")}
					time={time}
					onChange={(newTime) => setDailyReminderTime(store, newTime)}
				/>
			)}
			{time !== null && hobbyIdsWithoutReminder.length > 0 && (
				<View style={styles.offer}>
					<AppText variant="detail" color="textMuted">
						{getText("settings.hobbiesWithoutReminder", { count: hobbyIdsWithoutReminder.length })}
					</AppText>
					<Button
						variant="accent"
						isCompact
						label={getText("settings.useForAllHobbies")}
						onPress={handleUseForAllPress}
					/>
				</View>
			)}
		</ListCard>
	);
}

function selectHobbyIds(state: UserState, reminderMode: Hobby["reminderMode"]): string[] {
	return selectActiveHobbies(state)
		.filter((hobby) => hobby.reminderMode === reminderMode)
		.map((hobby) => hobby.id);
}

const styles = StyleSheet.create({
	offer: { gap: SPACING.sm, paddingTop: ROW_GAP, paddingBottom: SPACING.md },
});
