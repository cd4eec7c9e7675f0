import type { Session } from "@whittle/contract/records";
import { sortByLatest } from "../sync/timestamps";

type Completion = Pick<
	Session,
	| "status"
	| "completedAt"
	| "practiceDate"
	| "durationSec"
	| "durationSource"
	| "completionUpdatedAt"
>;

/**
 * A user-edited version beats the planner's. Otherwise the latest version wins, a deletion
 * included, except that the note and the completion each have their own timestamp.
 */
export function mergeSession(stored: Session, incoming: Session): Session {
	const { hobbyId } = stored;
	if (stored.isUserEdited !== incoming.isUserEdited) {
		return stored.isUserEdited ? stored : { ...incoming, hobbyId };
	}
	const [latest, earliest] = sortByLatest("updatedAt", stored, incoming);
	const [{ note, noteUpdatedAt }] = sortByLatest("noteUpdatedAt", latest, earliest);
	return { ...latest, ...mergeCompletion(latest, earliest), hobbyId, note, noteUpdatedAt };
}

function mergeCompletion(latest: Session, earliest: Session): Completion {
	const [winner, loser] = sortByLatest("completionUpdatedAt", latest, earliest);

	// Skipping does not set completionUpdatedAt, so updatedAt decides between planned and skipped.
	const status =
		winner.status === "done" || latest.status === "done" ? winner.status : latest.status;

	const {
		durationSec,
		durationSource,
		practiceDate: durationDate,
	} = isMeasured(loser) && !isMeasured(winner) ? loser : winner;

	// Starting the stopwatch sets practiceDate and leaves completionUpdatedAt equal in both versions.
	const isTied = winner.completionUpdatedAt === loser.completionUpdatedAt;
	const practiceDate = durationDate ?? winner.practiceDate ?? (isTied ? loser.practiceDate : null);

	const { completedAt, completionUpdatedAt } = winner;
	return { status, completedAt, practiceDate, durationSec, durationSource, completionUpdatedAt };
}

function isMeasured({ durationSource }: Session): boolean {
	return durationSource === "timed" || durationSource === "typed";
}
