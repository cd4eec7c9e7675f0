import pick from "lodash/pick";
import union from "lodash/union";
import type { Session } from "../records";
import {
	getUneditedSession,
	hasMeasuredDuration,
	NO_CONTENT,
	NO_DURATION,
} from "../sessionContent";
import { type FieldGroups, mergeFields, preferHigherRank, recordEdits } from "./mergeFields";
import { mergeNotes } from "./mergeNotes";
import { includesEdits, mergeVersions } from "./versionVector";

const STATUS_RANKS = { planned: 0, skipped: 1, done: 2 };

function createSessionGroups(baseNote: string): FieldGroups<Session> {
	return {
		plannedDate: { fields: ["plannedDate"] },
		status: {
			fields: ["status", "completedAt"],
			resolveConflict: preferHigherRank(({ status }) => STATUS_RANKS[status]),
		},
		practiceDate: { fields: ["practiceDate"], resolveConflict: preferHigherRank(getDateRank) },
		duration: {
			fields: ["durationSec", "durationSource", "replacedDurationSec"],
			resolveConflict: resolveDurationConflict,
		},
		stopwatch: {
			fields: ["hasStopwatchTime"],
			resolveConflict: preferHigherRank(({ hasStopwatchTime }) => hasStopwatchTime),
		},
		note: {
			fields: ["note"],
			resolveConflict: (latest, earliest) => ({
				...latest,
				note: mergeNotes(baseNote, earliest.note, latest.note),
			}),
		},
		media: {
			fields: ["mediaIds"],
			resolveConflict: (latest, earliest) => ({
				...latest,
				mediaIds: union(earliest.mediaIds, latest.mediaIds).sort(),
			}),
		},
		deletion: { fields: ["deletedAt"] },
	};
}

export const SESSION_GROUPS = createSessionGroups("");

/** A tombstone's other vectors stay as they are: they tell what the deleting phone had seen. */
export function recordSessionEdits<Edited extends Session>(
	previous: Session | undefined,
	edited: Edited,
	authorId: string,
): Edited {
	const groups = edited.deletedAt === null ? SESSION_GROUPS : pick(SESSION_GROUPS, "deletion");
	const base = previous ?? { ...getUneditedSession(edited), fieldVersions: {} };
	return recordEdits(groups, base, eraseDeletedSession(edited), authorId);
}

export function eraseDeletedSession<T extends Session>(session: T): T {
	return session.deletedAt === null ? session : { ...session, ...NO_CONTENT };
}

/** `baseNote` is the text that the edits of `incoming.note` started from. */
export function mergeSession(stored: Session, incoming: Session, baseNote = ""): Session {
	if (incoming.deletedAt !== null) {
		return mergeTombstone(stored, incoming);
	}
	if (stored.deletedAt !== null) {
		return mergeTombstone(incoming, stored);
	}
	const merged = mergeFields(createSessionGroups(baseNote), stored, incoming);
	const isUserEdited = stored.isUserEdited || incoming.isUserEdited;
	// The status can come from one version, and the date and the duration from the other.
	if (merged.status === "done") {
		const practiceDate = merged.practiceDate ?? stored.practiceDate ?? incoming.practiceDate;
		return { ...merged, isUserEdited, practiceDate };
	}
	return { ...merged, isUserEdited, ...(hasMeasuredDuration(merged) ? {} : NO_DURATION) };
}

/** Returns `session` in a version that supersedes `tombstone`. */
export function overrideDeletion<T extends Session>(session: T, tombstone: Session): T {
	return { ...session, ...mergeVersions(session, tombstone) };
}

function mergeTombstone(session: Session, tombstone: Session): Session {
	if (session.deletedAt !== null) {
		const isUserEdited = session.isUserEdited || tombstone.isUserEdited;
		return { ...session, ...mergeVersions(session, tombstone), isUserEdited };
	}
	if (includesEdits(session, tombstone, "deletion") || hasUnseenContent(session, tombstone)) {
		return overrideDeletion(session, tombstone);
	}
	return eraseDeletedSession({ ...tombstone, ...mergeVersions(session, tombstone) });
}

/**
 * Reports whether `session` holds content that the phone which deleted it had not seen. The planner
 * would not have deleted a skipped or moved session either.
 */
function hasUnseenContent(session: Session, tombstone: Session): boolean {
	const isPlannerDeletion = !tombstone.isUserEdited;
	const hasContentByGroupName = {
		plannedDate: isPlannerDeletion && session.plannedDate !== session.originalDate,
		status: session.status === "done" || (isPlannerDeletion && session.status === "skipped"),
		duration: hasMeasuredDuration(session),
		stopwatch: session.hasStopwatchTime,
		note: session.note !== "",
		media: session.mediaIds.length > 0,
	};
	return Object.entries(hasContentByGroupName).some(
		([groupName, hasContent]) => hasContent && !includesEdits(tombstone, session, groupName),
	);
}

/** The date of a measurement beats that of a completion, which beats that of a stopwatch start. */
function getDateRank(session: Session): number {
	if (session.practiceDate === null) {
		return 0;
	}
	if (hasMeasuredDuration(session)) {
		return 3;
	}
	return session.status === "done" ? 2 : 1;
}

function resolveDurationConflict(latest: Session, earliest: Session): Session {
	if (!hasMeasuredDuration(latest)) {
		return hasMeasuredDuration(earliest) || latest.durationSec === null ? earliest : latest;
	}
	const isReplacement =
		hasMeasuredDuration(earliest) && earliest.durationSec !== latest.durationSec;
	return isReplacement ? { ...latest, replacedDurationSec: earliest.durationSec } : latest;
}
