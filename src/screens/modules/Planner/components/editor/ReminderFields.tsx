import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import Banner from "@/components/Banner";
import Card from "@/components/Card";
import SectionTitle from "@/components/SectionTitle";
import SegmentedControl from "@/components/SegmentedControl";
import TimeOfDayRow from "@/components/TimeOfDayRow";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";

export default function ReminderFields(): ReactNode {
	const { preferences } = useRuntime();
	const mode = useController<HobbyFormValues, "reminderMode">({ name: "reminderMode" }).field;
	const customTime = useController<HobbyFormValues, "reminderTime">({ name: "reminderTime" }).field;
	const dailyTime = useController<HobbyFormValues, "dailyReminderTime">({
		name: "dailyReminderTime",
	}).field;

	function enableDailyTime(): void {
		dailyTime.onChange(dailyTime.value ?? preferences.getState().lastDailyReminderTime);
	}

	function handleModeChange(reminderMode: HobbyFormValues["reminderMode"]): void {
		mode.onChange(reminderMode);
		if (reminderMode === "daily") {
			enableDailyTime();
		}
	}

	return (
		<>
			<SectionTitle title={getText("editor.reminder")} />
			<Card style={styles.card}>
				<SegmentedControl
					label={getText("editor.reminder")}
					options={["off", "daily", "custom"]}
					value={mode.value}
					getOptionLabel={(option) => getText(`editor.reminderMode.${option}`)}
					onChange={handleModeChange}
				/>
				{mode.value === "custom" && (
					<TimeOfDayRow
						label={getText("editor.reminderTime")}
						time={customTime.value}
						onChange={customTime.onChange}
					/>
				)}
				{mode.value === "daily" && dailyTime.value === null && (
					<Banner
						icon="notifications-off-outline"
						message={getText("editor.dailyReminderOff")}
						action={{ label: getText("editor.turnOn"), onPress: enableDailyTime }}
					/>
				)}
				{mode.value === "daily" && dailyTime.value !== null && (
					<>
						<TimeOfDayRow
							label={getText("editor.dailyReminderTime")}
							time={dailyTime.value}
							onChange={dailyTime.onChange}
						/>
						<AppText variant="caption" color="textMuted">
							{getText("editor.dailyReminderShared")}
						</AppText>
					</>
				)}
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm },
});
