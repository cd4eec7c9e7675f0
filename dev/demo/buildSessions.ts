import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { addMinutes } from "date-fns/addMinutes";
import { v5 as createUuidV5 } from "uuid";
import { addDays, countDaysBetween, getWeekday } from "@/domain/calendar/calendarDate";
import { combineDateAndTime } from "@/domain/calendar/timeOfDay";
import { createGeneratedSession, createUnscheduledSession } from "@/domain/planning/createSession";
import type { HobbyTemplate } from "./hobbyTemplates";
import { composeNote } from "./notes";

/** Every session is done and timed in this many last days, so the history ends on a streak. */
const FINAL_STREAK_DAYS = 21;
/** Every hobby is missed on one day in this many, as during an illness. */
const ABSENCE_INTERVAL_DAYS = 47;
const UNTIMED_PROBABILITY = 0.06;
const NOTE_PROBABILITY = 0.4;

/** The position in a session's id of the two hex digits that each random value comes from. */
const RANDOM_OFFSETS = { outcome: 24, time: 26, timing: 28, length: 30, note: 32 };

type Outcome = "done" | "missed" | "skipped" | "replaced";

const OUTCOME_THRESHOLDS: { outcome: Outcome; maxRandom: number }[] = [
	{ outcome: "missed", maxRandom: 0.04 },
	{ outcome: "skipped", maxRandom: 0.09 },
	{ outcome: "replaced", maxRandom: 0.14 },
];

type Input = {
	hobbyId: string;
	template: HobbyTemplate;
	plannedDates: readonly CalendarDate[];
	today: CalendarDate;
};

/** Returns a session for each of `plannedDates`, and an unscheduled one for each replaced session. */
export function buildSessions({ hobbyId, template, plannedDates, today }: Input): Session[] {
	const lastReplacedDate = plannedDates.findLast(
		(date) => getWeekday(date) === template.replacedWeekday,
	);

	function completeSession(session: Session, practiceDate: CalendarDate, index: number): Session {
		const earliestTime = combineDateAndTime(practiceDate, "17:30");
		const completedAt = addMinutes(earliestTime, getRandom(session, "time") * 240).toISOString();
		const isTimed =
			isInFinalStreak(practiceDate, today) || getRandom(session, "timing") >= UNTIMED_PROBABILITY;
		const lengthFactor =
			getGrowthFactor(practiceDate, today) * (0.8 + 0.4 * getRandom(session, "length"));
		const hasNote = getRandom(session, "note") < NOTE_PROBABILITY;
		return {
			...session,
			status: "done",
			isUserEdited: true,
			practiceDate,
			completedAt,
			durationSec: isTimed ? Math.round(template.usualLengthMin * 60 * lengthFactor) : null,
			durationSource: isTimed ? "timed" : null,
			note: hasNote ? composeNote(template.draft.name, index) : "",
			updatedAt: completedAt,
		};
	}

	return plannedDates.flatMap((date, index): Session[] => {
		const session = createGeneratedSession({ hobbyId, date });
		const outcome = date === lastReplacedDate ? "replaced" : chooseOutcome(session, date, today);
		switch (outcome) {
			case "done":
				return [completeSession(session, date, index)];
			case "missed":
				return [session];
			case "skipped":
				return [
					{
						...session,
						status: "skipped",
						isUserEdited: true,
						updatedAt: new Date(date).toISOString(),
					},
				];
			case "replaced": {
				const extraDate = getAdjacentDate(date);
				const id = createUuidV5("extra", session.id);
				const extraSession = createUnscheduledSession({ id, hobbyId, date: extraDate });
				return [session, completeSession(extraSession, extraDate, index)];
			}
		}
	});
}

/** The id is a hash, so its digits serve as seeded random numbers from 0 to 1. */
function getRandom({ id }: Session, purpose: keyof typeof RANDOM_OFFSETS): number {
	const offset = RANDOM_OFFSETS[purpose];
	return parseInt(id.slice(offset, offset + 2), 16) / 256;
}

function isInFinalStreak(date: CalendarDate, today: CalendarDate): boolean {
	return countDaysBetween(date, today) <= FINAL_STREAK_DAYS;
}

function chooseOutcome(session: Session, date: CalendarDate, today: CalendarDate): Outcome {
	if (isInFinalStreak(date, today)) {
		return "done";
	}
	if (countDaysBetween(date, today) % ABSENCE_INTERVAL_DAYS === 0) {
		return "missed";
	}
	const random = getRandom(session, "outcome");
	return OUTCOME_THRESHOLDS.find(({ maxRandom }) => random < maxRandom)?.outcome ?? "done";
}

/** Returns the day before `date`, or for a Monday the day after, which is in the same week. */
function getAdjacentDate(date: CalendarDate): CalendarDate {
	return addDays(date, getWeekday(date) === 1 ? 1 : -1);
}

/** Sessions grow from half of the usual length a year ago to all of it today. */
function getGrowthFactor(date: CalendarDate, today: CalendarDate): number {
	return 1 - 0.5 * Math.min(countDaysBetween(date, today) / 365, 1);
}
