import type { Session } from "@whittle/contract/records";
import pick from "lodash/pick";
import { selectSession } from "@/store/selectors/sessionSelectors";
import type { UserState } from "@/store/userStore";

const SUMMARY_FIELDS = [
	"id",
	"hobbyId",
	"status",
	"practiceDate",
	"durationSec",
	"durationSource",
	"replacedDurationSec",
] as const;

/** Omits the note and the timestamps, so that typing a note renders only its field. */
export type SessionSummary = Pick<Session, (typeof SUMMARY_FIELDS)[number]>;

export function selectSessionSummary(state: UserState, id: string): SessionSummary | undefined {
	const session = selectSession(state, id);
	return session && pick(session, SUMMARY_FIELDS);
}
