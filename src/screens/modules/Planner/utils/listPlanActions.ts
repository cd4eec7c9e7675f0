import type { Session } from "@whittle/contract/records";
import { hasMeasuredDuration } from "@whittle/contract/sessionContent";
import isEmpty from "lodash/isEmpty";
import type { HobbyEntry } from "@/store/selectors/entrySelectors";
import type { SessionActionName } from "../hooks/useSessionActions";

/** Lists the actions that change whether and when a session takes place. */
export function listPlanActions({ session, state, hobby }: HobbyEntry): SessionActionName[] {
	if (session.status === "done") {
		return isEmptyExtraSession(session) ? ["remove"] : ["reopen"];
	}
	if (session.status === "skipped") {
		return ["unskip"];
	}
	if (session.plannedDate === null) {
		// Undo cannot restore media, so only the Record sheet deletes it, after a confirmation.
		return isEmpty(session.mediaIds) ? ["remove"] : ["skip"];
	}
	const isMovable = (state === "planned" || state === "missed") && !hobby.archived;
	return isMovable ? ["move", "skip"] : ["skip"];
}

/** Reopening such a session would leave an unfinished one that the user never planned. */
function isEmptyExtraSession(session: Session): boolean {
	const { plannedDate, note, mediaIds } = session;
	return plannedDate === null && note === "" && isEmpty(mediaIds) && !hasMeasuredDuration(session);
}
