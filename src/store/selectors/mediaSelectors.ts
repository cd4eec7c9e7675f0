import sortBy from "lodash/sortBy";
import type { StoredMedia } from "../storedRecords";
import { getGroup } from "../tables/recordIndex";
import type { UserState } from "../userStore";
import { selectHobbySessions } from "./sessionSelectors";

/** Returns a session's live media, oldest first. */
export function selectSessionMedia(state: UserState, sessionId: string): StoredMedia[] {
	return sortBy(getGroup(state.media.liveBySessionId, sessionId), "createdAt", "id");
}

/** Returns a hobby's live media, newest first. It scans the whole history. */
export function selectHobbyMedia(state: UserState, hobbyId: string): StoredMedia[] {
	const media = selectHobbySessions(state, hobbyId).flatMap(({ id }) =>
		getGroup(state.media.liveBySessionId, id),
	);
	return sortBy(media, "createdAt", "id").reverse();
}
