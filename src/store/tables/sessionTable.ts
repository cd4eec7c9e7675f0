import type { CalendarDate } from "@whittle/contract/primitives";
import uniq from "lodash/uniq";
import { getMonth, listDates } from "@/domain/calendar/calendarDate";
import { type DateRange, isInRange } from "@/domain/planning/planWindow";
import { getDisplayDate, getDisplayMonth } from "@/domain/records";
import { getMeasuredHobbyId } from "@/domain/timing/calculateUsualLengthSec";
import {
	buildIndex,
	getGroup,
	listRecords,
	type RecordIndex,
	updateIndex,
} from "@/utils/recordIndex";
import type { StoredSession } from "../storedRecords";
import { buildReplacement, getShardKey } from "./shards";

/** Every session, tombstones included, indexed so that daily use never scans the history. */
export type SessionTable = {
	byShard: RecordIndex<StoredSession>;
	/** By the month of the listed date. */
	byMonth: RecordIndex<StoredSession>;
	/** Moved sessions only, by the month of originalDate. */
	movedByMonth: RecordIndex<StoredSession>;
	/** The sessions that a usual length is calculated from. */
	measuredByHobbyId: RecordIndex<StoredSession>;
};

function getMovedMonth({ originalDate, plannedDate }: StoredSession): string | null {
	return originalDate === plannedDate || originalDate === null ? null : getMonth(originalDate);
}

export function createSessionTable(byShard: RecordIndex<StoredSession>): SessionTable {
	const sessions = listRecords(byShard);
	return {
		byShard,
		byMonth: buildIndex(sessions, getDisplayMonth),
		movedByMonth: buildIndex(sessions, getMovedMonth),
		measuredByHobbyId: buildIndex(sessions, getMeasuredHobbyId),
	};
}

export function upsertSessions(
	table: SessionTable,
	sessions: readonly StoredSession[],
): SessionTable {
	if (sessions.length === 0) {
		return table;
	}
	const replacement = buildReplacement(table.byShard, sessions);
	return {
		byShard: updateIndex(table.byShard, replacement, getShardKey),
		byMonth: updateIndex(table.byMonth, replacement, getDisplayMonth),
		movedByMonth: updateIndex(table.movedByMonth, replacement, getMovedMonth),
		measuredByHobbyId: updateIndex(table.measuredByHobbyId, replacement, getMeasuredHobbyId),
	};
}

/** Returns the planned dates after `date` that hold a stored session. */
export function queryPlannedDatesAfter(table: SessionTable, date: CalendarDate): CalendarDate[] {
	const firstMonth = getMonth(date);
	return [...table.byMonth.keys()]
		.filter((month) => month >= firstMonth)
		.flatMap((month) => getGroup(table.byMonth, month))
		.flatMap(({ plannedDate }) => (plannedDate !== null && plannedDate > date ? plannedDate : []));
}

/** Returns the sessions listed in or generated for `range`, tombstones included. */
export function querySessions(table: SessionTable, range: DateRange): StoredSession[] {
	const months = uniq(listDates(range.startDate, range.endDate).map(getMonth));
	const listedSessions = months
		.flatMap((month) => getGroup(table.byMonth, month))
		.filter((session) => isInRange(getDisplayDate(session), range));
	const movedSessions = months
		.flatMap((month) => getGroup(table.movedByMonth, month))
		.filter((session) => isInRange(session.originalDate, range));
	return uniq([...listedSessions, ...movedSessions]);
}
