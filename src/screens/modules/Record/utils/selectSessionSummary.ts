import type { Session } from "@whittle/contract/records";
import { selectSession } from "@/store/selectors/sessionSelectors";
import type { UserState } from "@/store/userStore";

/** Omits the note and the timestamps, so that typing a note renders only its field. */
export type SessionSummary = Pick<
	Session,
	"id" | "hobbyId" | "status" | "practiceDate" | "durationSec" | "durationSource"
>;

export function selectSessionSummary(state: UserState, id: string): SessionSummary | undefined {
	const session = selectSession(state, id);
	if (!session) {
		return undefined;
	}
	const { hobbyId, status, practiceDate, durationSec, durationSource } = session;
	return { id, hobbyId, status, practiceDate, durationSec, durationSource };
}
