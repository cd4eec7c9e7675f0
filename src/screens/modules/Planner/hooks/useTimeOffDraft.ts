import { MAX_TIME_OFF_DAY_COUNT } from "@whittle/contract/limits";
import type { CalendarDate } from "@whittle/contract/primitives";
import { useState } from "react";
import { countDays, type DateRange } from "@/domain/calendar/dateRange";
import type { Move } from "@/domain/planning/proposeMoves";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { useUserStore } from "@/hooks/useUserStore";
import { previewAction } from "@/store/actions/previewAction";
import { removeTimeOff } from "@/store/actions/timeOffActions";
import { type HobbyEntry, selectOpenEntries } from "@/store/selectors/entrySelectors";
import { selectTimeOffMoves } from "@/store/selectors/replanSelectors";
import { selectTimeOffRange } from "@/store/selectors/timeOffSelectors";
import { selectTimeOff } from "@/store/selectors/weekSelectors";
import { type RangeSelection, updateSelection } from "../utils/rangeSelection";

/** Time off of up to this length moves its sessions unless the user turns that off. */
const MAX_DEFAULT_MOVE_DAY_COUNT = 2;

export type TimeOffDraft = {
	range: DateRange | undefined;
	/** The stored time off that is being edited. */
	replacedRange: DateRange | undefined;
	otherTimeOff: readonly DateRange[];
	dayCount: number;
	isComplete: boolean;
	isTooLong: boolean;
	/** The planned and missed sessions in `range`. */
	entries: HobbyEntry[];
	/** Empty unless `shouldMoveSessions` is set. */
	moves: Move[];
	shouldMoveSessions: boolean;
	setShouldMoveSessions: (shouldMoveSessions: boolean) => void;
	selectDate: (date: CalendarDate) => void;
};

/** The draft starts with the time off that `initialDate` is in, or else with that date alone. */
export function useTimeOffDraft(initialDate: CalendarDate | null): TimeOffDraft {
	const store = useUserStore();
	const storedState = useFocusedUserState();
	const [replacedRange] = useState(() =>
		initialDate === null ? undefined : selectTimeOffRange(storedState, initialDate),
	);
	const [selection, setSelection] = useState<RangeSelection | null>(() =>
		initialDate === null
			? null
			: {
					range: replacedRange ?? { startDate: initialDate, endDate: initialDate },
					isComplete: false,
				},
	);
	const [moveChoice, setMoveChoice] = useState<boolean>();

	const state = replacedRange
		? previewAction(store, (previewStore) => removeTimeOff(previewStore, replacedRange)).state
		: storedState;
	const range = selection?.range;
	const dayCount = range ? countDays(range) : 0;
	const isTooLong = dayCount > MAX_TIME_OFF_DAY_COUNT;
	const isValid = range !== undefined && !isTooLong;
	const shouldMoveSessions = moveChoice ?? (isValid && dayCount <= MAX_DEFAULT_MOVE_DAY_COUNT);

	return {
		range,
		replacedRange,
		otherTimeOff: selectTimeOff(state),
		dayCount,
		isComplete: selection?.isComplete ?? false,
		isTooLong,
		entries: isValid ? selectOpenEntries(state, range) : [],
		moves: isValid && shouldMoveSessions ? selectTimeOffMoves(state, range) : [],
		shouldMoveSessions,
		setShouldMoveSessions: setMoveChoice,
		selectDate: (date) => setSelection(updateSelection(selection, date)),
	};
}
