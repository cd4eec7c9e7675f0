import { type User, userSchema } from "@whittle/contract/records";
import { weakMapMemoize } from "reselect";
import { INITIAL_FOCUS_STATE } from "@/domain/timing/focusTimer";
import type { RecordIndex } from "@/utils/recordIndex";
import { markSynced } from "../storedRecords";
import { createMediaTable } from "../tables/mediaTable";
import { createSessionTable } from "../tables/sessionTable";
import type { Phone, SyncCheckpoint, UserData } from "../userStore";
import { FORMAT_VERSION } from "./storageKeys";

/** Values by entry name. Each entry is stored as JSON under its own key. */
export type Entries = Map<string, unknown>;

export const INITIAL_SYNC_CHECKPOINT: SyncCheckpoint = {
	cursor: 0,
	lastSyncedAt: null,
	isAwaitingDownload: false,
};

const toShardEntries = weakMapMemoize(
	(prefix: string, shards: RecordIndex<unknown>): [string, unknown][] =>
		[...shards].map(([shardKey, records]) => [prefix + shardKey, records]),
);

/**
 * Returns the entries in write order. A kill between two writes then loses nothing: a parent
 * precedes its children, a done session precedes the removal of its timer, pulled records precede
 * their cursor, and migrated records precede their formatVersion.
 */
export function toEntries(data: UserData): Entries {
	return new Map<string, unknown>([
		["phone", data.phone],
		["notices", data.notices],
		["user", data.user],
		["hobbies", data.hobbies],
		["timeOff", data.timeOff],
		...toShardEntries("sessions/", data.sessions.byShard),
		...toShardEntries("media/", data.media.byShard),
		["timers", data.timers],
		["focus", data.focus],
		["syncCheckpoint", data.syncCheckpoint],
		["formatVersion", FORMAT_VERSION],
	]);
}

/** Records were validated at the form or the network, so they are not validated again here. */
export function fromEntries(entries: Entries, initialUser: User): UserData {
	function getEntry<Name extends keyof UserData>(name: Name): UserData[Name] | undefined {
		return entries.get(name) as UserData[Name] | undefined;
	}
	return {
		phone: entries.get("phone") as Phone,
		notices: getEntry("notices") ?? { dismissedAbsenceDate: null, replacedDurationSessionIds: [] },
		user: getEntry("user") ?? markSynced(userSchema.parse(initialUser)),
		hobbies: getEntry("hobbies") ?? [],
		timeOff: getEntry("timeOff") ?? [],
		sessions: createSessionTable(fromShardEntries("sessions/", entries)),
		media: createMediaTable(fromShardEntries("media/", entries)),
		timers: getEntry("timers") ?? {},
		focus: getEntry("focus") ?? INITIAL_FOCUS_STATE,
		syncCheckpoint: getEntry("syncCheckpoint") ?? INITIAL_SYNC_CHECKPOINT,
	};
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
