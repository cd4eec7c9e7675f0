import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import sumBy from "lodash/sumBy";

export type DoneSession = Session & { practiceDate: CalendarDate };

export function isDoneSession<T extends Session>(session: T): session is T & DoneSession {
	return session.status === "done" && session.deletedAt === null;
}

export type HobbyGroup = { hobby: Hobby; sessions: Session[]; durationSec: number | null };

/** Returns a group for each of `hobbies` that has any of `sessions`, in the order of `hobbies`. */
export function groupByHobby(
	hobbies: readonly Hobby[],
	sessions: readonly Session[],
): HobbyGroup[] {
	return hobbies.flatMap((hobby) => {
		const hobbySessions = sessions.filter(({ hobbyId }) => hobbyId === hobby.id);
		return hobbySessions.length === 0
			? []
			: { hobby, sessions: hobbySessions, durationSec: sumDurationSec(hobbySessions) };
	});
}

/** Returns the sum of the known durations, or null if none is known. */
export function sumDurationSec(items: readonly { durationSec: number | null }[]): number | null {
	const totalSec = sumBy(items, ({ durationSec }) => durationSec ?? 0);
	return totalSec > 0 ? totalSec : null;
}
