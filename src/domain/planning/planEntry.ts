import type { Session } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";

export type SessionState = "done" | "planned" | "missed" | "skipped" | "excused" | "replaced";

export type PlanEntry = {
	session: Session;
	state: SessionState;
	/** The unscheduled session that counts for this one, if `state` is "replaced". */
	replacedBy?: Session;
};

export function isScheduled({ session }: PlanEntry): boolean {
	return session.plannedDate !== null;
}

/** Lists the scheduled entries in `state`, oldest first. */
export function listInState(entries: PlanEntry[], state: SessionState): PlanEntry[] {
	const matches = entries.filter((entry) => entry.state === state && isScheduled(entry));
	return sortBy(
		matches,
		({ session }) => session.plannedDate,
		({ session }) => session.id,
	);
}
