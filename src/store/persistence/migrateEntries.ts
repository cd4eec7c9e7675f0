import type { TimerState } from "@/domain/timing/timerState";
import { buildIndex } from "@/utils/recordIndex";
import type { StoredMedia } from "../storedRecords";
import type { Phone, SyncCheckpoint } from "../userStore";
import type { Entries } from "./entries";
import {
	migrateHobby,
	migrateMedia,
	migrateSession,
	migrateUser,
	type MigrationContext,
} from "./migrateRecords";
import { FORMAT_VERSION } from "./storageKeys";

/**
 * Returns `storedEntries` in the current format, with a `phone` entry. A kill can leave entries of
 * both versions, so a record that is already migrated stays as it is.
 */
export function migrateEntries(storedEntries: Entries, createId: () => string, now: Date): Entries {
	const phone = (storedEntries.get("phone") as Phone | undefined) ?? {
		id: createId(),
		seenRevision: 0,
	};
	const entries = new Map(storedEntries).set("phone", phone);
	if (entries.get("formatVersion") === FORMAT_VERSION) {
		return entries;
	}

	const media = [...entries].flatMap(([name, shard]) =>
		name.startsWith("media/") ? (shard as StoredMedia[]) : [],
	);
	const context: MigrationContext = {
		phoneId: phone.id,
		now,
		lastSyncedAt:
			(entries.get("syncCheckpoint") as SyncCheckpoint | undefined)?.lastSyncedAt ?? null,
		timers: (entries.get("timers") as Record<string, TimerState> | undefined) ?? {},
		mediaBySessionId: buildIndex(media, ({ sessionId }) => sessionId),
	};
	return new Map([...entries].map(([name, value]) => [name, migrateEntry(name, value, context)]));
}

function migrateEntry(name: string, value: unknown, context: MigrationContext): unknown {
	// Version 1 also took a proxy's error for a rejection, so each rejected record is queued again.
	function migrateEach<T extends object>(
		records: unknown,
		migrateRecord: (record: T, context: MigrationContext) => unknown,
	): unknown[] {
		return (records as T[]).map((record) =>
			"fieldVersions" in record
				? record
				: migrateRecord({ ...record, syncError: undefined }, context),
		);
	}

	const [collectionName] = name.split("/");
	switch (collectionName) {
		case "user":
			return migrateEach([value], migrateUser)[0];
		case "hobbies":
			return migrateEach(value, migrateHobby);
		case "sessions":
			return migrateEach(value, migrateSession);
		case "media":
			return migrateEach(value, migrateMedia);
		default:
			return value;
	}
}
