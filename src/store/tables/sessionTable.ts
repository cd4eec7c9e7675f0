import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { type CalendarMonth, getMonth, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { isDoneSession } from "@/domain/progress/practice";
import { getDisplayDate, getGoalDate, isNotDeleted } from "@/domain/records";
import { buildIndex, listRecords, type RecordIndex, updateIndex } from "@/utils/recordIndex";
import type { StoredSession } from "../storedRecords";
import { buildReplacement, getShardKey } from "./shards";

/** Every session, tombstones included, indexed so that daily use never scans the history. */
export type SessionTable = {
	byShard: RecordIndex<StoredSession>;
	/** By the month of the display date. */
	byMonth: RecordIndex<StoredSession>;
	/** By the Monday of the week that a session counts for. */
	byWeek: RecordIndex<StoredSession>;
	/** The sessions that were moved to another week, by the Monday of originalDate's week. */
	movedByWeek: RecordIndex<StoredSession>;
	/** Without tombstones. Apart from the undone ones, so that editing those recalculates no total. */
	doneByHobbyId: RecordIndex<StoredSession>;
	/** Without tombstones. */
	undoneByHobbyId: RecordIndex<StoredSession>;
};

export function getMonthKey(session: Session): CalendarMonth | null {
	const date = getDisplayDate(session);
	return date && getMonth(date);
}

export function getWeekKey(session: Session): CalendarDate | null {
	const date = getGoalDate(session);
	return date && getWeekStartDate(date);
}

function getMovedWeekKey(session: StoredSession): CalendarDate | null {
	if (session.originalDate === null || session.originalDate === session.plannedDate) {
		return null;
	}
	const weekStartDate = getWeekStartDate(session.originalDate);
	return weekStartDate === getWeekKey(session) ? null : weekStartDate;
}

function getDoneHobbyKey(session: StoredSession): string | null {
	return isDoneSession(session) ? session.hobbyId : null;
}

function getUndoneHobbyKey(session: StoredSession): string | null {
	return session.status !== "done" && isNotDeleted(session) ? session.hobbyId : null;
}

export function createSessionTable(byShard: RecordIndex<StoredSession>): SessionTable {
	const sessions = listRecords(byShard);
	return {
		byShard,
		byMonth: buildIndex(sessions, getMonthKey),
		byWeek: buildIndex(sessions, getWeekKey),
		movedByWeek: buildIndex(sessions, getMovedWeekKey),
		doneByHobbyId: buildIndex(sessions, getDoneHobbyKey),
		undoneByHobbyId: buildIndex(sessions, getUndoneHobbyKey),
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
		byMonth: updateIndex(table.byMonth, replacement, getMonthKey),
		byWeek: updateIndex(table.byWeek, replacement, getWeekKey),
		movedByWeek: updateIndex(table.movedByWeek, replacement, getMovedWeekKey),
		doneByHobbyId: updateIndex(table.doneByHobbyId, replacement, getDoneHobbyKey),
		undoneByHobbyId: updateIndex(table.undoneByHobbyId, replacement, getUndoneHobbyKey),
	};
}
