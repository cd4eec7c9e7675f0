import type { CalendarDate } from "@whittle/contract/primitives";
import { weakMapMemoize } from "reselect";
import { containsAllTerms, normalizeText } from "@/domain/journal/searchTerms";
import { sortNewestFirst } from "@/domain/journal/sortNewestFirst";
import { getDisplayDate, hasNote } from "@/domain/records";
import { getGroup } from "@/utils/recordIndex";
import type { StoredMedia, StoredSession } from "../storedRecords";
import type { UserState } from "../userStore";
import { selectSessionMedia } from "./mediaSelectors";
import { type MonthSection, selectMonthSessions, selectNewestSections } from "./monthSelectors";

export type JournalEntry = {
	session: StoredSession;
	date: CalendarDate;
	/** Newest first. */
	media: readonly StoredMedia[];
};

type JournalQuery = {
	/** Defaults to all hobbies. */
	hobbyId?: string;
	/** The result of parseSearchTerms. */
	terms: readonly string[];
	minEntryCount: number;
};

const buildSearchIndex = weakMapMemoize((sessions: readonly StoredSession[]) =>
	sessions.filter(hasNote).map((session) => ({ session, text: normalizeText(session.note) })),
);

/**
 * Returns the sessions that have a note or media, or with `terms` those whose note matches, newest
 * first. It reads whole months, and no more of them than it needs for `minEntryCount` entries.
 */
export function selectJournal(
	state: UserState,
	{ hobbyId, terms, minEntryCount }: JournalQuery,
): MonthSection<JournalEntry>[] {
	return selectNewestSections(state, minEntryCount, (month) => {
		const sessions = selectMonthSessions(state, month, hobbyId);
		const listedSessions =
			terms.length > 0
				? searchNotes(sessions, terms)
				: sessions.filter((session) => hasNote(session) || selectHasMedia(state, session));
		return selectEntries(state, listedSessions);
	});
}

/** Returns an entry for each of `sessions`, newest first. */
function selectEntries(state: UserState, sessions: readonly StoredSession[]): JournalEntry[] {
	return sortNewestFirst(sessions).flatMap((session) => {
		const date = getDisplayDate(session);
		return date === null ? [] : { session, date, media: selectSessionMedia(state, session.id) };
	});
}

function selectHasMedia(state: UserState, { id }: StoredSession): boolean {
	return getGroup(state.media.bySessionId, id).length > 0;
}

function searchNotes(
	sessions: readonly StoredSession[],
	terms: readonly string[],
): StoredSession[] {
	return buildSearchIndex(sessions)
		.filter(({ text }) => containsAllTerms(text, terms))
		.map(({ session }) => session);
}
