import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import { v5 as createUuidV5 } from "uuid";
import { addDays, countDaysBetween, getWeekday, listDates } from "@/domain/calendar/calendarDate";
import { combineDateAndTime } from "@/domain/calendar/timeOfDay";
import { createHobby } from "@/domain/planning/applyHobbyDraft";
import { createGeneratedSession } from "@/domain/planning/createSession";
import { HOBBY_TEMPLATES, type HobbyTemplate } from "./hobbyTemplates";

/** No session is missed or skipped in this many last days, so the history ends on a streak. */
const FINAL_STREAK_DAYS = 12;

type Options = { userId: string; today: CalendarDate; hobbyCount: number; dayCount: number };

export type History = { hobbies: Hobby[]; sessions: Session[] };

/** Builds the practice of the `dayCount` days before today. Equal options give equal records. */
export function buildHistory({ userId, today, hobbyCount, dayCount }: Options): History {
	const startDate = addDays(today, -dayCount);
	const dates = listDates(startDate, addDays(today, -1));
	const history: History = { hobbies: [], sessions: [] };

	HOBBY_TEMPLATES.slice(0, hobbyCount).forEach((template, index) => {
		const { draft } = template;
		const id = createUuidV5(draft.name, createUuidV5.URL);
		const now = new Date(Date.parse(startDate) + index);
		history.hobbies.push({
			...createHobby({ id, userId, draft, today: startDate, now }),
			weekdays: draft.weekdays,
		});
		for (const date of dates.filter((date) => draft.weekdays.includes(getWeekday(date)))) {
			const session = createGeneratedSession({ hobbyId: id, date });
			history.sessions.push(
				decideOutcome(session, date, template, countDaysBetween(date, today) <= FINAL_STREAK_DAYS),
			);
		}
	});
	return history;
}

function decideOutcome(
	session: Session,
	date: CalendarDate,
	{ usualLengthMin, notes }: HobbyTemplate,
	isAlwaysDone: boolean,
): Session {
	// The id is a hash, so its last digits serve as seeded random numbers from 0 to 1.
	const getRandom = (index: number): number =>
		parseInt(session.id.slice(24 + 2 * index, 26 + 2 * index), 16) / 256;
	if (!isAlwaysDone && getRandom(0) < 0.07) {
		return session;
	}
	if (!isAlwaysDone && getRandom(0) < 0.2) {
		return { ...session, status: "skipped", isUserEdited: true };
	}

	const completedAt = new Date(
		combineDateAndTime(date, "17:30").getTime() + getRandom(1) * 4 * 3_600_000,
	).toISOString();
	const isTimed = getRandom(2) > 0.08;
	const note = notes[Math.floor(getRandom(3) * notes.length * 2)] ?? "";
	return {
		...session,
		status: "done",
		isUserEdited: true,
		practiceDate: date,
		completedAt,
		durationSec: isTimed ? Math.round(usualLengthMin * 60 * (0.7 + 0.6 * getRandom(4))) : null,
		durationSource: isTimed ? "timed" : null,
		note,
		updatedAt: completedAt,
	};
}
