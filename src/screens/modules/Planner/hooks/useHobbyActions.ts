import { MAX_ACTIVE_HOBBY_COUNT } from "@whittle/contract/limits";
import type { Hobby } from "@whittle/contract/records";
import { useRuntime } from "@/hooks/useRuntime";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { deleteHobby, pauseHobby, resumeHobby } from "@/store/actions/hobbyActions";
import { runWithUndo } from "@/store/actions/runWithUndo";
import { selectHasHobbyCapacity, selectHobby } from "@/store/selectors/hobbySelectors";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { selectHobbySessions } from "@/store/selectors/sessionSelectors";
import type { UserState } from "@/store/userStore";
import { formatDeleteMessage } from "../utils/formatDeleteMessage";
import { formatMovedHobbies } from "../utils/formatMovedHobbies";
import { saveHobbyForm } from "../utils/saveHobbyForm";
import type { HobbyFormValues } from "./useHobbyForm";

type NamedHobby = Pick<Hobby, "id" | "name">;
type Outcome = "added" | "saved" | "paused" | "resumed" | "deleted";

type HobbyActions = {
	saveForm: (hobbyId: string, values: HobbyFormValues) => void;
	togglePaused: (hobby: Hobby) => void;
	/** Resolves to whether the user confirmed the deletion, which has no Undo. */
	confirmAndDelete: (hobby: Hobby) => Promise<boolean>;
};

/** Each action ends with a toast that names any other hobby that it moved. */
export function useHobbyActions(): HobbyActions {
	const { services, toasts } = useRuntime();
	const store = useUserStore();
	const showUndoToast = useUndoToast();

	function formatOutcome(outcome: Outcome, { id, name }: NamedHobby, before: UserState): string {
		const summary = getText(`editor.${outcome}`, { name });
		const moves = formatMovedHobbies(before, store.getState(), id);
		return moves === null ? summary : `${summary} ${moves}`;
	}

	function runUndoableAction(outcome: Outcome, hobby: NamedHobby, action: () => void): void {
		const before = store.getState();
		const undoAction = runWithUndo(store, action);
		showUndoToast(formatOutcome(outcome, hobby, before), undoAction);
	}

	function saveForm(id: string, values: HobbyFormValues): void {
		const outcome = selectHobby(store.getState(), id) ? "saved" : "added";
		runUndoableAction(outcome, { id, name: values.name }, () => saveHobbyForm(store, id, values));
	}

	function togglePaused(hobby: Hobby): void {
		if (!hobby.archived) {
			runUndoableAction("paused", hobby, () => pauseHobby(store, hobby.id));
		} else if (selectHasHobbyCapacity(store.getState())) {
			runUndoableAction("resumed", hobby, () => resumeHobby(store, hobby.id));
		} else {
			toasts.showToast({
				message: getText("editor.limitReached", { max: MAX_ACTIVE_HOBBY_COUNT }),
			});
		}
	}

	async function confirmAndDelete(hobby: Hobby): Promise<boolean> {
		const before = store.getState();
		const sessions = selectHobbySessions(before, hobby.id);
		const media = sessions.flatMap(({ id }) => selectSessionMedia(before, id));
		const isConfirmed = await services.requestConfirmation({
			title: getText("editor.deleteTitle", { name: hobby.name }),
			message: formatDeleteMessage(sessions, media.length),
			confirmLabel: getText("common.delete"),
			cancelLabel: getText("common.cancel"),
		});
		if (isConfirmed) {
			deleteHobby(store, hobby.id);
			toasts.showToast({ message: formatOutcome("deleted", hobby, before) });
		}
		return isConfirmed;
	}

	return { saveForm, togglePaused, confirmAndDelete };
}
