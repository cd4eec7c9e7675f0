import type { ReactNode } from "react";
import Button from "@/components/Button";
import IconButton from "@/components/IconButton";
import ListCard from "@/components/ListCard";
import Sheet from "@/components/sheet/Sheet";
import SwitchRow from "@/components/SwitchRow";
import { getMonth } from "@/domain/calendar/calendarDate";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useToday } from "@/hooks/useUserStore";
import { formatDateRange } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { ScreenProps } from "@/types/navigation";
import RangeCalendar from "../components/timeOff/RangeCalendar";
import { useTimeOffActions } from "../hooks/useTimeOffActions";
import { type TimeOffDraft, useTimeOffDraft } from "../hooks/useTimeOffDraft";

/** Adds time off, or edits the time off that the selected date is in. */
export default function TimeOffScreen({ route }: ScreenProps<"TimeOff">): ReactNode {
	const { date, isDateSelected } = route.params;
	const closeScreen = useCloseScreen();
	const today = useToday();
	const { saveRange, removeRange } = useTimeOffActions();
	const draft = useTimeOffDraft(isDateSelected ? date : null);
	const { range, replacedRange, moves } = draft;

	function handleSavePress(): void {
		if (range) {
			closeScreen();
			saveRange(range, { replacedRange, moveCount: moves.length });
		}
	}

	function handleRemovePress(): void {
		if (replacedRange) {
			closeScreen();
			removeRange(replacedRange);
		}
	}

	const saveLabel = range
		? getText("timeOff.add", { range: formatDateRange(range, today) })
		: getText("timeOff.addEmpty");
	return (
		<Sheet
			title={getText("timeOff.title")}
			caption={getText("timeOff.caption")}
			headerButton={
				replacedRange && (
					<IconButton
						icon="trash-outline"
						label={getText("timeOff.remove")}
						onPress={handleRemovePress}
					/>
				)
			}
			footer={
				<Button
					label={saveLabel}
					isDisabled={!range || draft.isTooLong}
					onPress={handleSavePress}
				/>
			}
		>
			<RangeCalendar
				initialMonth={getMonth(date)}
				caption={formatSelectionHint(draft)}
				selectedRange={range}
				otherTimeOff={draft.otherTimeOff}
				onDatePress={draft.selectDate}
			/>
			<ListCard>
				<SwitchRow
					title={getText("timeOff.moveSessions")}
					caption={formatAffectedSessions(draft)}
					value={draft.shouldMoveSessions}
					onChange={draft.setShouldMoveSessions}
				/>
			</ListCard>
		</Sheet>
	);
}

function formatSelectionHint({ range, isComplete, isTooLong, dayCount }: TimeOffDraft): string {
	if (isTooLong) {
		return getText("timeOff.tooLong");
	}
	if (isComplete) {
		return getText("timeOff.dayCount", { count: dayCount });
	}
	return getText(range ? "timeOff.endHint" : "timeOff.startHint");
}

function formatAffectedSessions(draft: TimeOffDraft): string {
	const { range, isTooLong, dayCount, entries, moves, shouldMoveSessions } = draft;
	const count = entries.length;
	if (!range || isTooLong) {
		return getText("timeOff.moveHint");
	}
	if (count === 0) {
		return getText("timeOff.noSessions");
	}
	if (shouldMoveSessions) {
		return getText("timeOff.movableSessions", { count, moveCount: moves.length });
	}
	const key = dayCount === 1 ? "timeOff.sessionsInDay" : "timeOff.sessionsInRange";
	return getText(key, { count, dayCount });
}
