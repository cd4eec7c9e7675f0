import type { Session } from "@whittle/contract/records";
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";
import { hasContent } from "@/domain/records";
import type { Unsubscribe } from "@/services/system";
import type { SessionTable } from "@/store/tables/sessionTable";
import type { UserStore } from "@/store/userStore";
import { subtractIndex } from "@/utils/recordIndex";

const STATE_FIELDS = ["today", "openDate", "user", "hobbies", "timeOff", "timers"] as const;

const SESSION_FIELDS = [
	"id",
	"plannedDate",
	"practiceDate",
	"status",
	"durationSec",
	"durationSource",
	"deletedAt",
] as const;

/**
 * Calls `listener` after each change that can affect the reminders or the widget. An edit to a
 * note's text, a sync acknowledgement and an upload cannot.
 */
export function subscribeToPlan(store: UserStore, listener: () => void): Unsubscribe {
	return store.subscribe((state, previous) => {
		if (
			STATE_FIELDS.some((field) => state[field] !== previous[field]) ||
			haveSessionsChanged(state.sessions, previous.sessions)
		) {
			listener();
		}
	});
}

function haveSessionsChanged({ byShard }: SessionTable, previous: SessionTable): boolean {
	if (byShard === previous.byShard) {
		return false;
	}
	return !isEqual(
		subtractIndex(byShard, previous.byShard).map(getPlanFields),
		subtractIndex(previous.byShard, byShard).map(getPlanFields),
	);
}

function getPlanFields(session: Session): object {
	return { ...pick(session, SESSION_FIELDS), hasContent: hasContent(session) };
}
