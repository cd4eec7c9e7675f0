import type { Collection } from "@whittle/contract/sync";
import type { StoredByCollection } from "../storedRecords";
import { findRecord } from "../tables/shards";
import type { UserState } from "../userStore";

const RECORD_FINDERS: {
	[C in Collection]: (state: UserState, id: string) => StoredByCollection[C] | undefined;
} = {
	hobbies: (state, id) => state.hobbies.find((hobby) => hobby.id === id),
	timeOff: (state, id) => state.timeOff.find((timeOff) => timeOff.id === id),
	sessions: (state, id) => findRecord(state.sessions.byShard, id),
	media: (state, id) => findRecord(state.media.byShard, id),
};

/** Returns the stored record `id`, also if it is a tombstone. */
export function selectStoredRecord<C extends Collection>(
	state: UserState,
	collection: C,
	id: string,
): StoredByCollection[C] | undefined {
	return RECORD_FINDERS[collection](state, id);
}
