import isEmpty from "lodash/isEmpty";
import type { HobbyEntry } from "@/store/selectors/entrySelectors";
import type { SessionActionName } from "../hooks/useSessionActions";

/** Lists the actions that change whether and when a session takes place. */
export function listPlanActions({ session, state, hobby }: HobbyEntry): SessionActionName[] {
	if (session.status === "done") {
		return ["reopen"];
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
