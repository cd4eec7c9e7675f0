import type { CalendarDate, Instant } from "@whittle/contract/primitives";
import type { StoreApi } from "zustand/vanilla";
import type { FocusState } from "@/domain/timing/focusTimer";
import type { TimerState } from "@/domain/timing/timerState";
import type { StoredHobby, StoredTimeOff, StoredUser } from "./storedRecords";
import type { MediaTable } from "./tables/mediaTable";
import type { SessionTable } from "./tables/sessionTable";

export type Phone = {
	/** The id under which the server stores the revision that it last reported to this phone. */
	id: string;
	/** The highest revision that the server has reported. A restored database does not know it. */
	seenRevision: number;
};

export type Notices = {
	/** "Were you away?" is not asked again for the missed sessions up to this date. */
	dismissedAbsenceDate: CalendarDate | null;
	/** The sessions whose measured duration another phone replaced, until the user has been told. */
	replacedDurationSessionIds: readonly string[];
};

export type SyncCheckpoint = {
	cursor: number;
	lastSyncedAt: Instant | null;
	/** True from a first sign-in on this phone until its first pull has finished. */
	isAwaitingDownload: boolean;
	/** True from the loss of a corrupt entry until a pull has replaced its records. */
	isAwaitingRepair?: boolean;
};

/** The part of the state that is written to storage. */
export type UserData = {
	phone: Phone;
	user: StoredUser;
	/** In order of creation, tombstones included. */
	hobbies: readonly StoredHobby[];
	/** By startDate, tombstones included. */
	timeOff: readonly StoredTimeOff[];
	sessions: SessionTable;
	media: MediaTable;
	/** By session id. */
	timers: Readonly<Record<string, TimerState>>;
	focus: FocusState;
	notices: Notices;
	syncCheckpoint: SyncCheckpoint;
};

export type UserState = UserData & {
	/**
	 * The key of this store's edits in version vectors: a random id until this launch has synced, and
	 * then `phone.id`. The server can hold an edit that an earlier launch failed to store, and a new
	 * edit under the same key would replace it without a merge.
	 */
	authorId: string;
	today: CalendarDate;
	/** The earliest date that is not over: yesterday's until 04:00, and then `today`. */
	openDate: CalendarDate;
	/** The sessions that a sheet is showing. The planner postpones deleting them. */
	openSessionIds: readonly string[];
	/** The sessions that the first download has received so far. */
	downloadedSessionCount: number;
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
