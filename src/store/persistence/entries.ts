import type { User } from "@whittle/contract/records";
import { INITIAL_FOCUS_STATE } from "@/domain/timing/focusTimer";
import type { RecordIndex } from "@/utils/recordIndex";
import { markSynced } from "../storedRecords";
import { createMediaTable } from "../tables/mediaTable";
import { createSessionTable } from "../tables/sessionTable";
import type { UserData } from "../userStore";
import { FORMAT_VERSION } from "./storageKeys";

/** Values by entry name. Each entry is stored as JSON under its own key. */
export type Entries = Map<string, unknown>;

/**
 * Returns the entries in write order. A kill between two writes then loses nothing: a parent
 * precedes its children, a done session precedes the removal of its timer, and pulled records
 * precede their cursor.
 */
export function toEntries(data: UserData): Entries {
	return new Map<string, unknown>([
		["formatVersion", FORMAT_VERSION],
		["user", data.user],
		["hobbies", data.hobbies],
		...toShardEntries("sessions/", data.sessions.byShard),
		...toShardEntries("media/", data.media.byShard),
		["timers", data.timers],
		["focus", data.focus],
		["syncCheckpoint", data.syncCheckpoint],
	]);
}

/** Records were validated at the form or the network, so they are not validated again here. */
export function fromEntries(entries: Entries, initialUser: User): UserData {
	function getEntry<Name extends keyof UserData>(name: Name): UserData[Name] | undefined {
		return entries.get(name) as UserData[Name] | undefined;
	}
	return {
		user: getEntry("user") ?? markSynced(initialUser),
		hobbies: getEntry("hobbies") ?? [],
		sessions: createSessionTable(fromShardEntries("sessions/", entries)),
		media: createMediaTable(fromShardEntries("media/", entries)),
		timers: getEntry("timers") ?? {},
		focus: getEntry("focus") ?? INITIAL_FOCUS_STATE,
		syncCheckpoint: getEntry("syncCheckpoint") ?? {
			cursor: 0,
			lastSyncedAt: null,
			isAwaitingDownload: false,
		},
	};
}

function toShardEntries(prefix: string, shards: RecordIndex<unknown>): [string, unknown][] {
	return [...shards].map(([shardKey, records]) => [prefix + shardKey, records]);
}

function fromShardEntries<T>(prefix: string, entries: Entries): RecordIndex<T> {
	const shards = new Map<string, T[]>();
	entries.forEach((records, name) => {
		if (name.startsWith(prefix)) {
			shards.set(name.slice(prefix.length), records as T[]);
		}
	});
	return shards;
}
