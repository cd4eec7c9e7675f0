import type { CalendarDate } from "@whittle/contract/primitives";
import orderBy from "lodash/orderBy";
import { weakMapMemoize } from "reselect";
import type { CalendarMonth } from "@/domain/calendar/calendarDate";
import { containsAllTerms, normalizeText } from "@/domain/journal/searchTerms";
import { getDisplayDate, hasNote } from "@/domain/records";
import { getGroup } from "@/utils/recordIndex";
import type { StoredMedia, StoredSession } from "../storedRecords";
import type { UserState } from "../userStore";
import { selectSessionMedia } from "./mediaSelectors";
import { selectMonths, selectMonthSessions } from "./monthSelectors";

export type JournalEntry = {
	session: StoredSession;
	date: CalendarDate;
	/** Newest first. */
	media: readonly StoredMedia[];
};

/** The shape of a SectionList's section. */
export type MonthSection<Item> = { key: CalendarMonth; data: readonly Item[] };

export type DatedPhoto = { photo: StoredMedia; date: CalendarDate };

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

/** Returns a hobby's media by the date of its session, newest first, paged like selectJournal. */
export function selectGallery(
	state: UserState,
	hobbyId: string,
	minMediaCount: number,
): MonthSection<StoredMedia>[] {
	return selectNewestSections(state, minMediaCount, (month) =>
		selectMediaEntries(state, month, hobbyId).flatMap(({ media }) => media),
	);
}

export function selectFirstPhoto(state: UserState, hobbyId: string): DatedPhoto | undefined {
	const month = selectMonths(state).find((month) => selectHasPhotos(state, month, hobbyId));
	return month === undefined ? undefined : selectPhotos(state, month, hobbyId).at(-1);
}

export function selectLatestPhoto(state: UserState, hobbyId: string): DatedPhoto | undefined {
	const month = selectMonths(state).findLast((month) => selectHasPhotos(state, month, hobbyId));
	return month === undefined ? undefined : selectPhotos(state, month, hobbyId).at(0);
}

function selectNewestSections<Item>(
	state: UserState,
	minItemCount: number,
	listItems: (month: CalendarMonth) => Item[],
): MonthSection<Item>[] {
	const sections: MonthSection<Item>[] = [];
	let itemCount = 0;
	for (const month of selectMonths(state).reverse()) {
		const items = listItems(month);
		if (items.length > 0) {
			sections.push({ key: month, data: items });
		}
		itemCount += items.length;
		if (itemCount >= minItemCount) {
			break;
		}
	}
	return sections;
}

/** Returns an entry for each of `sessions`, newest first. */
function selectEntries(state: UserState, sessions: readonly StoredSession[]): JournalEntry[] {
	const sortedSessions = orderBy(sessions, [getDisplayDate, "completedAt", "id"], ["desc", "desc"]);
	return sortedSessions.flatMap((session) => {
		const date = getDisplayDate(session);
		return date === null ? [] : { session, date, media: selectSessionMedia(state, session.id) };
	});
}

function selectMediaEntries(
	state: UserState,
	month: CalendarMonth,
	hobbyId: string,
): JournalEntry[] {
	const sessions = selectMonthSessions(state, month, hobbyId);
	return selectEntries(
		state,
		sessions.filter((session) => selectHasMedia(state, session)),
	);
}

function selectPhotos(state: UserState, month: CalendarMonth, hobbyId: string): DatedPhoto[] {
	return selectMediaEntries(state, month, hobbyId).flatMap(({ date, media }) =>
		media.filter(isPhoto).map((photo) => ({ photo, date })),
	);
}

function selectHasPhotos(state: UserState, month: CalendarMonth, hobbyId: string): boolean {
	return selectMonthSessions(state, month, hobbyId).some(({ id }) =>
		getGroup(state.media.bySessionId, id).some(isPhoto),
	);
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

function isPhoto({ kind }: StoredMedia): boolean {
	return kind === "photo";
}
