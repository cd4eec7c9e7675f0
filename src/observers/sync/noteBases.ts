import { includesVector } from "@whittle/contract/merge/versionVector";
import type { Session } from "@whittle/contract/records";
import { selectSession } from "@/store/selectors/sessionSelectors";
import { selectPendingRecords } from "@/store/selectors/syncSelectors";
import type { StoredSession } from "@/store/storedRecords";
import type { UserState } from "@/store/userStore";

// Once the server has a text of this phone's, that text is the base of the next edit. With an older
// base, a merge with another phone's note would keep both versions of this phone's lines.

/** Returns the sessions that were edited while `sentSessions` were on their way to the server. */
export function confirmSentNotes(state: UserState, sentSessions: StoredSession[]): StoredSession[] {
	return sentSessions.flatMap(({ id, note }) => {
		const session = selectSession(state, id);
		return session?.isPending ? { ...session, baseNote: note, unconfirmedNote: undefined } : [];
	});
}

/** Returns those of `sentSessions` whose note was sent in a request that failed. */
export function markNotesUnconfirmed(
	state: UserState,
	sentSessions: StoredSession[],
): StoredSession[] {
	return sentSessions.flatMap(({ id, note, baseNote, fieldVersions }) => {
		const session = selectSession(state, id);
		const vector = fieldVersions.note;
		return session && vector && baseNote !== undefined
			? { ...session, unconfirmedNote: { text: note, vector } }
			: [];
	});
}

/** Returns the pending sessions whose unconfirmed note `serverSessions` show to have arrived. */
export function resolveUnconfirmedNotes(
	state: UserState,
	serverSessions: Session[],
): StoredSession[] {
	return selectPendingRecords(state).sessions.flatMap((session) => {
		const { unconfirmedNote } = session;
		if (!unconfirmedNote) {
			return [];
		}
		const serverVector = serverSessions.findLast(({ id }) => id === session.id)?.fieldVersions.note;
		const sentVector =
			"vector" in unconfirmedNote
				? unconfirmedNote.vector
				: { [state.phone.id]: unconfirmedNote.editedAt };
		return serverVector && includesVector(serverVector, sentVector)
			? { ...session, baseNote: unconfirmedNote.text, unconfirmedNote: undefined }
			: [];
	});
}
