import type { CalendarDate } from "@whittle/contract/primitives";
import type { Media, Session } from "@whittle/contract/records";
import { addDays } from "@/domain/calendar/calendarDate";
import { isDoneSession } from "@/domain/progress/practice";
import type { History } from "./buildHistory";
import { attachMedia, createMediaRecord } from "./buildMediaRecords";
import { type Milestone, MILESTONES } from "./milestones";

export type DemoUpload = { record: Media; fileName: string };

/** Returns the sessions of `history` with the milestones that it reaches back to, and their files. */
export function addMilestones(
	history: History,
	today: CalendarDate,
): { sessions: Session[]; uploads: DemoUpload[] } {
	const milestones = MILESTONES.flatMap((milestone) => {
		const session = findSession(history, milestone, today);
		return session ? { ...milestone, session } : [];
	});
	const uploads = milestones.flatMap(({ session, files }) =>
		files.map((file, index) => ({
			record: createMediaRecord(session, index, file),
			fileName: file.fileName,
		})),
	);
	const notesBySessionId = new Map(milestones.map(({ session, note }) => [session.id, note]));
	const sessions = history.sessions.map((session) => ({
		...session,
		note: notesBySessionId.get(session.id) ?? session.note,
	}));
	const media = uploads.map(({ record }) => record);
	return { sessions: attachMedia(sessions, media), uploads };
}

function findSession(
	{ hobbies, sessions }: History,
	{ hobbyName, ageDays }: Milestone,
	today: CalendarDate,
): Session | undefined {
	const hobby = hobbies.find(({ name }) => name === hobbyName);
	const latestDate = addDays(today, -ageDays);
	return sessions
		.filter(isDoneSession)
		.findLast(({ hobbyId, practiceDate }) => hobbyId === hobby?.id && practiceDate <= latestDate);
}
