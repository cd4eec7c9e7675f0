import { recordEdits } from "@whittle/contract/merge/mergeFields";
import { eraseDeletedHobby, HOBBY_GROUPS } from "@whittle/contract/merge/mergeHobby";
import { eraseDeletedMedia } from "@whittle/contract/merge/mergeMedia";
import { eraseDeletedSession } from "@whittle/contract/merge/mergeSession";
import { UNKNOWN_PHONE_ID } from "@whittle/contract/merge/versionVector";
import type { Instant } from "@whittle/contract/primitives";
import type { FieldVersions, Session, VersionVector } from "@whittle/contract/records";
import { hasMeasuredDuration } from "@whittle/contract/sessionContent";
import mapValues from "lodash/mapValues";
import max from "lodash/max";
import omit from "lodash/omit";
import pickBy from "lodash/pickBy";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { getNextTimestamp, isNotDeleted } from "@/domain/records";
import { getTimerStatus } from "@/domain/timing/timer";
import type { TimerState } from "@/domain/timing/timerState";
import { getGroup, type RecordIndex } from "@/utils/recordIndex";
import type {
	StoredHobby,
	StoredMedia,
	StoredSession,
	StoredUser,
	SyncFlags,
} from "../storedRecords";

// These functions convert format version 1 to 2. The server's SQL migration does the same.

export type MigrationContext = {
	phoneId: string;
	now: Date;
	lastSyncedAt: Instant | null;
	timers: Record<string, TimerState>;
	mediaBySessionId: RecordIndex<StoredMedia>;
};

type Version1User = Omit<StoredUser, "fieldVersions" | "unavailableWeekdays">;
type Version1Hobby = Omit<StoredHobby, "fieldVersions" | "scheduleHistory" | "pauses">;
type Version1Media = Omit<StoredMedia, "fieldVersions">;
type Version1Session = Omit<
	StoredSession,
	"fieldVersions" | "replacedDurationSec" | "hasStopwatchTime" | "mediaIds"
> & { completionUpdatedAt: Instant | null; noteUpdatedAt: Instant | null };

export function migrateUser(user: Version1User, context: MigrationContext): StoredUser {
	const fieldVersions = buildFieldVersions(user, { reminder: user.updatedAt }, context);
	return { ...user, unavailableWeekdays: [], fieldVersions };
}

export function migrateHobby(hobby: Version1Hobby, context: MigrationContext): StoredHobby {
	const { updatedAt, scheduleUpdatedAt, scheduleStartDate, weekdays, perWeek } = hobby;
	const editTimes = {
		name: updatedAt,
		color: updatedAt,
		icon: updatedAt,
		reminder: updatedAt,
		schedule: scheduleUpdatedAt,
		pauses: scheduleUpdatedAt,
	};
	const migratedHobby: StoredHobby = eraseDeletedHobby({
		...hobby,
		scheduleHistory: [],
		pauses: hobby.archived ? [{ startDate: scheduleStartDate, endDate: null }] : [],
		fieldVersions: buildFieldVersions(hobby, editTimes, context),
	});
	if (hobby.deletedAt !== null) {
		return migratedHobby;
	}
	// Version 1 left weeks without a launch empty. A history that starts today keeps them so.
	const startDate = max([scheduleStartDate, toCalendarDate(context.now)]) ?? scheduleStartDate;
	const editedHobby = {
		...migratedHobby,
		scheduleHistory: [{ startDate, weekdays, perWeek }],
		updatedAt: getNextTimestamp(updatedAt, context.now),
		isPending: true,
	};
	return recordEdits(HOBBY_GROUPS, migratedHobby, editedHobby, context.phoneId);
}

export function migrateSession(
	{ completionUpdatedAt, noteUpdatedAt, ...session }: Version1Session,
	context: MigrationContext,
): StoredSession {
	const { id, status, plannedDate, practiceDate, updatedAt, deletedAt } = session;
	// Version 1 has no timestamp for a skip or a move, or for undoing one.
	const hasPendingEdit = session.isPending && session.isUserEdited;
	const hasSkipEdit = status === "skipped" || (status === "planned" && hasPendingEdit);
	const editTimes = {
		plannedDate: plannedDate !== session.originalDate || hasPendingEdit ? updatedAt : null,
		status: hasSkipEdit ? updatedAt : completionUpdatedAt,
		practiceDate: completionUpdatedAt,
		duration: completionUpdatedAt,
		note: noteUpdatedAt,
		deletion: deletedAt,
	};
	const timer = context.timers[id];
	// Without a local timer, a practiceDate is the only trace of another phone's stopwatch.
	const hasTimerTime = timer
		? getTimerStatus(timer) !== "ready"
		: plannedDate !== null && practiceDate !== null;
	const media = getGroup(context.mediaBySessionId, id);
	return eraseDeletedSession({
		...session,
		...(hasPendingEdit && { baseNote: "", hasInferredVersions: true }),
		replacedDurationSec: null,
		hasStopwatchTime: status !== "done" && hasTimerTime,
		mediaIds: (deletedAt === null ? media.filter(isNotDeleted) : media)
			.map((record) => record.id)
			.sort(),
		fieldVersions: buildFieldVersions(session, editTimes, context),
	});
}

export function migrateMedia(media: Version1Media): StoredMedia {
	return eraseDeletedMedia({ ...media, fieldVersions: {} });
}

/**
 * The inferred vectors of a pending `session` assume that it has every edit up to the last sync. A
 * `serverSession` in a later pull can be another phone's from before that, so its content must merge.
 */
export function correctInferredVersions(
	session: StoredSession,
	serverSession: Session,
): StoredSession {
	const hasContentByGroupName: Record<string, boolean> = {
		note: !session.note.includes(serverSession.note),
		status: serverSession.status === "done",
		duration: hasMeasuredDuration(serverSession),
	};
	const fieldVersions = mapValues(session.fieldVersions, (vector, groupName) =>
		hasContentByGroupName[groupName] && Object.keys(vector).length > 1
			? omit(vector, UNKNOWN_PHONE_ID)
			: vector,
	);
	return { ...session, fieldVersions, hasInferredVersions: undefined };
}

/** Turns each group's edit time into a vector. An edit since the last sync is this phone's. */
function buildFieldVersions(
	{ isPending }: SyncFlags,
	editTimes: Record<string, Instant | null>,
	{ phoneId, lastSyncedAt }: MigrationContext,
): FieldVersions {
	function buildVector(editedAt: Instant): VersionVector {
		if (!isPending || (lastSyncedAt !== null && editedAt <= lastSyncedAt)) {
			return { [UNKNOWN_PHONE_ID]: editedAt };
		}
		return { ...(lastSyncedAt && { [UNKNOWN_PHONE_ID]: lastSyncedAt }), [phoneId]: editedAt };
	}
	return mapValues(
		pickBy(editTimes, (editedAt) => editedAt !== null),
		buildVector,
	);
}
