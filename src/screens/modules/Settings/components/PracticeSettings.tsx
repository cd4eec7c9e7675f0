import type { ReactNode } from "react";
import { useStore } from "zustand";
import ListCard from "@/components/ListCard";
import SwitchRow from "@/components/SwitchRow";
import TimeOfDayRow from "@/components/TimeOfDayRow";
import { DEFAULT_REMINDER_TIME } from "@/domain/calendar/timeOfDay";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { setDailyReminderTime } from "@/store/actions/userActions";
import { selectActiveHobbies } from "@/store/selectors/hobbySelectors";

export default function PracticeSettings(): ReactNode {
	const { preferences } = useRuntime();
	const { shouldStopSound } = useStore(preferences);
	const store = useUserStore();
	const dailyReminderTime = useUserState((state) => state.user.dailyReminderTime);
	const count = useUserState(
		(state) =>
			selectActiveHobbies(state).filter(({ reminderMode }) => reminderMode === "daily").length,
	);

	return (
		<ListCard>
			<SwitchRow
				icon="alarm-outline"
				title={getText("editor.dailyReminderTime")}
				caption={getText(
					count === 0 ? "settings.dailyReminderUnused" : "settings.dailyReminderUsage",
					{ count },
				)}
				value={dailyReminderTime !== null}
				onChange={(isOn) => setDailyReminderTime(store, isOn ? DEFAULT_REMINDER_TIME : null)}
			/>
			{dailyReminderTime !== null && (
				<TimeOfDayRow
					label={getText("editor.reminderTime")}
					time={dailyReminderTime}
					onChange={(time) => setDailyReminderTime(store, time)}
				/>
			)}
			<SwitchRow
				icon="musical-notes-outline"
				title={getText("sounds.stopSetting")}
				caption={getText("sounds.stopSettingCaption")}
				value={shouldStopSound}
				onChange={(isOn) => preferences.setState({ shouldStopSound: isOn })}
			/>
		</ListCard>
	);
}
