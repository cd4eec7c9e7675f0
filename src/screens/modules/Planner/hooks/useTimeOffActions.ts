import type { DateRange } from "@/domain/calendar/dateRange";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserStore } from "@/hooks/useUserStore";
import { formatDateRange } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { runWithUndo } from "@/store/actions/runWithUndo";
import { addTimeOff, removeTimeOff } from "@/store/actions/timeOffActions";

type SaveOptions = {
	/** The time off that `range` replaces. */
	replacedRange?: DateRange;
	/** The number of sessions to move out of the range, as selectTimeOffMoves counts them, or 0. */
	moveCount?: number;
};

type TimeOffActions = {
	saveRange: (range: DateRange, options?: SaveOptions) => void;
	removeRange: (range: DateRange) => void;
	/** Removes the dates of `range` from today on. */
	endRange: (range: DateRange) => void;
};

/** Each action ends with a toast that offers Undo. */
export function useTimeOffActions(): TimeOffActions {
	const store = useUserStore();
	const showUndoToast = useUndoToast();

	function saveRange(range: DateRange, { replacedRange, moveCount = 0 }: SaveOptions = {}): void {
		const undo = runWithUndo(store, () => {
			if (replacedRange) {
				removeTimeOff(store, replacedRange);
			}
			addTimeOff(store, range, { shouldMoveSessions: moveCount > 0 });
		});
		const message = getText(moveCount > 0 ? "timeOff.savedWithMoves" : "timeOff.saved", {
			range: formatDateRange(range, store.getState().today),
			count: moveCount,
		});
		showUndoToast(message, undo);
	}

	function removeRange(range: DateRange): void {
		const undo = runWithUndo(store, () => removeTimeOff(store, range));
		showUndoToast(getText("timeOff.removed"), undo);
	}

	function endRange({ endDate }: DateRange): void {
		const startDate = store.getState().today;
		const undo = runWithUndo(store, () => removeTimeOff(store, { startDate, endDate }));
		showUndoToast(getText("timeOff.ended"), undo);
	}

	return { saveRange, removeRange, endRange };
}
