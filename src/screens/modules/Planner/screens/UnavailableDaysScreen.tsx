import type { Weekday } from "@whittle/contract/primitives";
import isEqual from "lodash/isEqual";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Sheet from "@/components/sheet/Sheet";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { formatWeekdays } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import { previewAction } from "@/store/actions/previewAction";
import { runWithUndo } from "@/store/actions/runWithUndo";
import { setUnavailableWeekdays } from "@/store/actions/userActions";
import { selectActiveHobbies } from "@/store/selectors/hobbySelectors";
import { SPACING } from "@/theme/metrics";
import ScheduleRow from "../components/plan/ScheduleRow";
import UnavailableWeekdayPicker from "../components/UnavailableWeekdayPicker";

export default function UnavailableDaysScreen(): ReactNode {
	const closeScreen = useCloseScreen();
	const store = useUserStore();
	const showUndoToast = useUndoToast();
	const storedWeekdays = useUserState((state) => state.user.unavailableWeekdays);
	const [weekdays, setWeekdays] = useState<readonly Weekday[]>(storedWeekdays);
	const preview = previewAction(store, (previewStore) =>
		setUnavailableWeekdays(previewStore, weekdays),
	);

	function handleSavePress(): void {
		closeScreen();
		const undo = runWithUndo(store, () => setUnavailableWeekdays(store, weekdays));
		const messageKey = weekdays.length === 0 ? "unavailableDays.cleared" : "unavailableDays.saved";
		showUndoToast(getText(messageKey, { weekdays: formatWeekdays(weekdays) }), undo);
	}

	return (
		<Sheet
			title={getText("unavailableDays.title")}
			caption={getText("unavailableDays.caption")}
			footer={
				<Button
					label={getText("common.save")}
					isDisabled={isEqual(weekdays, storedWeekdays)}
					onPress={handleSavePress}
				/>
			}
		>
			<Card style={styles.card}>
				<UnavailableWeekdayPicker value={weekdays} onChange={setWeekdays} />
				{selectActiveHobbies(preview.state).map((hobby) => (
					<ScheduleRow key={hobby.id} hobby={hobby} unavailableWeekdays={weekdays} />
				))}
			</Card>
			<AppText variant="caption" color="textMuted" style={styles.note}>
				{getText("unavailableDays.note")}
			</AppText>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm },
	note: { paddingHorizontal: SPACING.xs },
});
