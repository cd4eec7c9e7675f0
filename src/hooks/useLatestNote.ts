import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { shallow } from "zustand/shallow";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { selectLatestNotedSession } from "@/store/selectors/noteSelectors";
import { selectSession } from "@/store/selectors/sessionSelectors";
import type { StoredMedia, StoredSession } from "@/store/storedRecords";
import type { UserState } from "@/store/userStore";
import { useUserStore } from "./useUserStore";

type LatestNote = { session: StoredSession; photoOrVideo?: StoredMedia; voiceMemo?: StoredMedia };

/**
 * Returns the latest noted session of `hobbyId` other than `excludedId`, with its media. It is not
 * selected again while the screen is unfocused, or for a keystroke in the note of `excludedId`.
 */
export function useLatestNote(hobbyId: string, excludedId: string): LatestNote | null {
	const store = useUserStore();
	const [latestNote, setLatestNote] = useState(() =>
		selectLatestNote(store.getState(), hobbyId, excludedId),
	);

	useFocusEffect(
		useCallback(() => {
			function updateNote(): void {
				const nextNote = selectLatestNote(store.getState(), hobbyId, excludedId);
				setLatestNote((note) => (shallow(note, nextNote) ? note : nextNote));
			}
			updateNote();
			return store.subscribe((state, previousState) => {
				const isKeystroke =
					selectSession(state, excludedId)?.note !== selectSession(previousState, excludedId)?.note;
				if (!isKeystroke) {
					updateNote();
				}
			});
		}, [store, hobbyId, excludedId]),
	);

	return latestNote;
}

function selectLatestNote(
	state: UserState,
	hobbyId: string,
	excludedId: string,
): LatestNote | null {
	const session = selectLatestNotedSession(state, hobbyId, excludedId);
	if (!session) {
		return null;
	}
	const media = selectSessionMedia(state, session.id);
	return {
		session,
		photoOrVideo: media.find(({ kind }) => kind !== "audio"),
		voiceMemo: media.find(({ kind }) => kind === "audio"),
	};
}
