import type { Instant, TimeOfDay } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import { buildIndex } from "@/utils/recordIndex";
import { toCalendarDate } from "../calendar/calendarDate";
import { isInRange } from "../calendar/dateRange";
import { combineDateAndTime } from "../calendar/timeOfDay";
import { getUpcomingRange } from "../planning/planWindow";
import { getDisplayDate, isActiveHobby, isNotDeleted } from "../records";

export type Reminder = { fireAt: Instant; sessionIds: string[] };

type Input = {
	hobbies: readonly Hobby[];
	sessions: readonly Session[];
	dailyReminderTime: TimeOfDay | null;
	now: Date;
};

/** Returns the next 7 days' reminders, earliest first. Sessions due at one time share a reminder. */
export function buildReminders({ hobbies, sessions, dailyReminderTime, now }: Input): Reminder[] {
	const range = getUpcomingRange(toCalendarDate(now));
	const timesByHobbyId = new Map(
		hobbies
			.filter(isActiveHobby)
			.map((hobby) => [hobby.id, getReminderTime(hobby, dailyReminderTime)]),
	);

	function getFireAt(session: Session): Instant | null {
		const date = getDisplayDate(session);
		const time = timesByHobbyId.get(session.hobbyId);
		const fireAt = date && time ? combineDateAndTime(date, time) : null;
		return fireAt && fireAt > now ? fireAt.toISOString() : null;
	}

	const plannedSessions = sessions.filter(
		(session) =>
			isNotDeleted(session) &&
			session.status === "planned" &&
			isInRange(getDisplayDate(session), range),
	);
	const reminders = [...buildIndex(plannedSessions, getFireAt)].map(([fireAt, dueSessions]) => ({
		fireAt,
		sessionIds: dueSessions.map(({ id }) => id),
	}));
	return sortBy(reminders, "fireAt");
}

function getReminderTime(
	{ reminderMode, reminderTime }: Hobby,
	dailyReminderTime: TimeOfDay | null,
): TimeOfDay | null {
	return { off: null, daily: dailyReminderTime, custom: reminderTime }[reminderMode];
}
