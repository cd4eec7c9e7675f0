import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import { buildIndex } from "@/utils/recordIndex";
import { getWeekStartDate } from "../calendar/calendarDate";
import type { DateRange } from "../calendar/dateRange";
import { getGoalDate, isNotDeleted } from "../records";
import { applyReplacements } from "./applyReplacements";
import { excuseSurplusMisses } from "./excuseSurplusMisses";
import { isExcusedDate } from "./pauses";
import { isScheduled, type PlanEntry, type SessionState } from "./planEntry";

export type WeekProgress = { doneCount: number; goalCount: number };

export type ClassifyInput = {
	sessions: readonly Session[];
	today: CalendarDate;
	/** The earliest date that is not over. Defaults to `today`. */
	openDate?: CalendarDate;
	hobbies?: readonly Hobby[];
	timeOff?: readonly DateRange[];
	runningSessionId?: string;
};

/** Returns the state of each session that is not deleted. States depend on a hobby's whole week. */
export function classifySessions(input: ClassifyInput): PlanEntry[] {
	const sessionsByHobbyWeek = buildIndex(input.sessions.filter(isNotDeleted), getHobbyWeekKey);
	return [...sessionsByHobbyWeek.values()].flatMap((sessions) => {
		const hobby = input.hobbies?.find(({ id }) => id === sessions[0]?.hobbyId);
		const entries = sessions.map((session) => ({
			session,
			state: getOwnState(session, hobby, input),
		}));
		return applyReplacements(excuseSurplusMisses(entries, hobby, input.timeOff ?? []), hobby);
	});
}

/** `entries` are one week's. */
export function countWeekProgress(entries: readonly PlanEntry[]): WeekProgress {
	return {
		doneCount: entries.filter(({ state }) => state === "done").length,
		goalCount: entries.filter((entry) => isScheduled(entry) && entry.state !== "excused").length,
	};
}

export function isGoalMet({ doneCount, goalCount }: WeekProgress): boolean {
	return goalCount > 0 && doneCount >= goalCount;
}

export function isEmptyWeek({ doneCount, goalCount }: WeekProgress): boolean {
	return doneCount === 0 && goalCount === 0;
}

function getHobbyWeekKey(session: Session): string | null {
	const date = getGoalDate(session);
	return date && `${session.hobbyId}/${getWeekStartDate(date)}`;
}

function getOwnState(
	session: Session,
	hobby: Hobby | undefined,
	input: ClassifyInput,
): SessionState {
	const { status, plannedDate } = session;
	if (status === "done" || session.id === input.runningSessionId) {
		return status;
	}
	const { today, openDate = today, timeOff = [] } = input;
	const date = getGoalDate(session);
	if (hobby && date && isExcusedDate(hobby, timeOff, date)) {
		return "excused";
	}
	return status === "planned" && plannedDate !== null && plannedDate < openDate ? "missed" : status;
}
