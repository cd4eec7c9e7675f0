import type { CalendarDate } from "@whittle/contract/primitives";
import { weakMapMemoize } from "reselect";
import type { CalendarMonth } from "@/domain/calendar/calendarDate";
import { sortNewestFirst } from "@/domain/journal/sortNewestFirst";
import { getDisplayDate } from "@/domain/records";
import { getGroup, type RecordIndex } from "@/utils/recordIndex";
import type { StoredMedia, StoredSession } from "../storedRecords";
import type { UserState } from "../userStore";
import { sortSessionMedia } from "./mediaSelectors";
import {
	type MonthSection,
	selectMonths,
	selectMonthSessions,
	selectNewestSections,
} from "./monthSelectors";

/** `date` is the date of the media's session. */
export type DatedMedia = { media: StoredMedia; date: CalendarDate };

const listDatedMedia = weakMapMemoize(
	(mediaBySessionId: RecordIndex<StoredMedia>, sessions: readonly StoredSession[]): DatedMedia[] =>
		sortNewestFirst(sessions.filter(({ id }) => mediaBySessionId.has(id))).flatMap((session) => {
			const date = getDisplayDate(session);
			const sessionMedia = sortSessionMedia(getGroup(mediaBySessionId, session.id));
			return date ? sessionMedia.map((media) => ({ media, date })) : [];
		}),
);

/** Returns a hobby's media by session date and then by createdAt, newest first. */
export function selectDatedHobbyMedia(state: UserState, hobbyId: string): DatedMedia[] {
	return selectMonths(state)
		.reverse()
		.flatMap((month) => selectMonthMedia(state, month, hobbyId));
}

/** Like selectDatedHobbyMedia, without the dates. */
export function selectHobbyMedia(state: UserState, hobbyId: string): StoredMedia[] {
	return selectDatedHobbyMedia(state, hobbyId).map(({ media }) => media);
}

/** Returns the newest months of selectHobbyMedia that hold `minMediaCount` items. */
export function selectGallery(
	state: UserState,
	hobbyId: string,
	minMediaCount: number,
): MonthSection<StoredMedia>[] {
	return selectNewestSections(state, minMediaCount, (month) =>
		selectMonthMedia(state, month, hobbyId).map(({ media }) => media),
	);
}

export function selectFirstPhoto(state: UserState, hobbyId: string): DatedMedia | undefined {
	const month = selectMonths(state).find((month) => selectHasPhoto(state, month, hobbyId));
	return month ? selectMonthMedia(state, month, hobbyId).findLast(isPhoto) : undefined;
}

export function selectLatestPhoto(state: UserState, hobbyId: string): DatedMedia | undefined {
	const month = selectMonths(state).findLast((month) => selectHasPhoto(state, month, hobbyId));
	return month ? selectMonthMedia(state, month, hobbyId).find(isPhoto) : undefined;
}

function selectMonthMedia(state: UserState, month: CalendarMonth, hobbyId: string): DatedMedia[] {
	return listDatedMedia(state.media.bySessionId, selectMonthSessions(state, month, hobbyId));
}

function selectHasPhoto(state: UserState, month: CalendarMonth, hobbyId: string): boolean {
	return selectMonthMedia(state, month, hobbyId).some(isPhoto);
}

function isPhoto({ media }: DatedMedia): boolean {
	return media.kind === "photo";
}
