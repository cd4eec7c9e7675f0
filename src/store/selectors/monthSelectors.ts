import { weakMapMemoize } from "reselect";
import type { CalendarMonth } from "@/domain/calendar/calendarDate";
import { isNotDeleted } from "@/domain/records";
import { buildIndex, getGroup } from "@/utils/recordIndex";
import type { StoredSession } from "../storedRecords";
import { getMonthKey } from "../tables/sessionTable";
import type { UserState } from "../userStore";
import { selectHobbySessions } from "./sessionSelectors";

/** The shape of a SectionList's section. */
export type MonthSection<Item> = { key: CalendarMonth; data: readonly Item[] };

const omitTombstones = weakMapMemoize((sessions: readonly StoredSession[]) =>
	sessions.filter(isNotDeleted),
);

const indexByMonth = weakMapMemoize((sessions: readonly StoredSession[]) =>
	buildIndex(sessions, getMonthKey),
);

/** Returns the months that can hold a stored session, oldest first. */
export function selectMonths(state: UserState): CalendarMonth[] {
	return [...state.sessions.byMonth.keys()].sort();
}

/**
 * Returns the stored sessions of `month`, unordered, for one hobby or for all. The array keeps its
 * identity until a session of that month or hobby changes, so it can be a memoization key.
 */
export function selectMonthSessions(
	state: UserState,
	month: CalendarMonth,
	hobbyId?: string,
): readonly StoredSession[] {
	return hobbyId === undefined
		? omitTombstones(getGroup(state.sessions.byMonth, month))
		: getGroup(indexByMonth(selectHobbySessions(state, hobbyId)), month);
}

/** Lists whole months, newest first, until they hold `minItemCount` items. Empty ones are left out. */
export function selectNewestSections<Item>(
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
