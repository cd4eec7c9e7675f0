import type { CalendarDate } from "@whittle/contract/primitives";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserStore } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { runWithUndo } from "@/store/actions/runWithUndo";
import { moveSession } from "@/store/actions/sessionActions";
import type { HobbyEntry } from "@/store/selectors/entrySelectors";

/** Returns a function that moves a session to `date`, with a toast that offers Undo. */
export function useMoveSession(): (entry: HobbyEntry, date: CalendarDate) => void {
	const store = useUserStore();
	const showUndoToast = useUndoToast();
	return ({ session, hobby }, date) => {
		const undo = runWithUndo(store, () => moveSession(store, session, date));
		const values = { name: hobby.name, date: formatDate(date, "shortDate") };
		showUndoToast(getText("sessionActions.moved", values), undo);
	};
}
