import { MAX_ACTIVE_HOBBY_COUNT } from "@whittle/contract/limits";
import type { Hobby } from "@whittle/contract/records";
import type { HobbyChange } from "@/store/actions/hobbyActions";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { deleteHobby, pauseHobby, resumeHobby } from "@/store/actions/hobbyActions";
import { selectHasHobbyCapacity } from "@/store/selectors/hobbySelectors";
import { selectMediaOfSessions } from "@/store/selectors/mediaSelectors";
import { selectHobbySessions } from "@/store/selectors/sessionSelectors";
import { formatDeleteMessage } from "../utils/formatDeleteMessage";
import { formatMovedHobbies } from "../utils/formatMovedHobbies";

type HobbyActions = {
	togglePaused: (hobby: Hobby) => void;
	/** Resolves to whether the user confirmed the deletion. */
	confirmAndDelete: (hobby: Hobby) => Promise<boolean>;
};

/** Each action ends with a toast that names any other hobby that it moved. */
export function useHobbyActions(): HobbyActions {
	const { services, toasts } = useRuntime();
	const store = useUserStore();

	function announceChange(result: "paused" | "resumed" | "deleted", change: HobbyChange): void {
		const summary = getText(`editor.${result}`, { name: change.hobby.name });
		const moves = formatMovedHobbies(change.movedHobbies, store.getState().today);
		toasts.showToast({ message: moves === null ? summary : `${summary} ${moves}` });
	}

	function togglePaused({ id, archived }: Hobby): void {
		if (!archived) {
			announceChange("paused", pauseHobby(store, id));
		} else if (selectHasHobbyCapacity(store.getState())) {
			announceChange("resumed", resumeHobby(store, id));
		} else {
			toasts.showToast({
				message: getText("editor.limitReached", { max: MAX_ACTIVE_HOBBY_COUNT }),
			});
		}
	}

	async function confirmAndDelete({ id, name }: Hobby): Promise<boolean> {
		const state = store.getState();
		const sessions = selectHobbySessions(state, id);
		const isConfirmed = await services.requestConfirmation({
			title: getText("editor.deleteTitle", { name }),
			message: formatDeleteMessage(sessions, selectMediaOfSessions(state, sessions).length),
			confirmLabel: getText("common.delete"),
			cancelLabel: getText("common.cancel"),
		});
		if (isConfirmed) {
			announceChange("deleted", deleteHobby(store, id));
		}
		return isConfirmed;
	}

	return { togglePaused, confirmAndDelete };
}
