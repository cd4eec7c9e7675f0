import type { CalendarDate, Instant } from "@whittle/contract/primitives";
import type { StoreApi } from "zustand/vanilla";
import type { FocusState } from "@/domain/timing/focusTimer";
import type { TimerState } from "@/domain/timing/timerState";
import type { StoredHobby, StoredUser } from "./storedRecords";
import type { MediaTable } from "./tables/mediaTable";
import type { SessionTable } from "./tables/sessionTable";

export type SyncCheckpoint = {
	cursor: number;
	lastSyncedAt: Instant | null;
	/** True from a first sign-in on this phone until its first pull has finished. */
	isAwaitingDownload: boolean;
};

/** The part of the state that is written to storage. */
export type UserData = {
	user: StoredUser;
	/** In order of creation, tombstones included. */
	hobbies: readonly StoredHobby[];
	sessions: SessionTable;
	media: MediaTable;
	/** By session id. */
	timers: Readonly<Record<string, TimerState>>;
	focus: FocusState;
	syncCheckpoint: SyncCheckpoint;
};

export type UserState = UserData & {
	today: CalendarDate;
	/** True while changes are only in memory because a write failed. */
	hasWriteError: boolean;
	/** True if a stored value could not be parsed at this launch and was moved to a backup key. */
	hasCorruptData: boolean;
};

/** One user's state. Screens, the widget handler and the background task share one instance. */
export type UserStore = StoreApi<UserState> & {
	getNow: () => Date;
	createId: () => string;
	/** Writes all unwritten changes. Resolves to false if a write failed. */
	flushWrites: () => Promise<boolean>;
	/** Flushes, and writes no later change. Resolves to false if a write failed. */
	closeStore: () => Promise<boolean>;
};
