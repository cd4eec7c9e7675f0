import type { Hobby, Session } from "@whittle/contract/records";
import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import { buildIndex } from "@/utils/recordIndex";
import { isScheduled, listInState, type PlanEntry } from "./planEntry";

type Replacement = { entry: PlanEntry; replacedBy: Session };

/** Each done unscheduled session replaces one undone session: first one of its own date. */
export function applyReplacements(entries: PlanEntry[], hobby: Hobby | undefined): PlanEntry[] {
	const extraSessions = entries
		.filter((entry) => entry.state === "done" && !isScheduled(entry))
		.map(({ session }) => session);
	if (extraSessions.length === 0) {
		return entries;
	}
	const replacements = listReplacements(
		entries,
		sortBy(extraSessions, "practiceDate", "id"),
		hobby,
	);
	return entries.map((entry) => {
		const replacedBy = replacements.find((replacement) => replacement.entry === entry)?.replacedBy;
		return replacedBy ? { ...entry, state: "replaced", replacedBy } : entry;
	});
}

/** Pairs `extraSessions` with the entries of their dates, and then the rest of both in order. */
function listReplacements(
	entries: PlanEntry[],
	extraSessions: Session[],
	hobby: Hobby | undefined,
): Replacement[] {
	const lapsedEntries = [...listInState(entries, "missed"), ...listInState(entries, "skipped")];
	const plannedEntries = listInState(entries, "planned");
	const undoneEntries = [...lapsedEntries, ...plannedEntries];
	const extrasByDate = buildIndex(extraSessions, ({ practiceDate }) => practiceDate);
	const sameDatePairs = [...extrasByDate].flatMap(([date, sessions]) =>
		pairInOrder(
			undoneEntries.filter(({ session }) => session.plannedDate === date),
			sessions,
		),
	);

	// A pinned session, such as a class, still takes place after practice on another day.
	const movableEntries = hobby?.scheduleMode === "count" ? plannedEntries : [];
	const otherEntries = difference(
		[...lapsedEntries, ...movableEntries],
		sameDatePairs.map(({ entry }) => entry),
	);
	const otherSessions = difference(
		extraSessions,
		sameDatePairs.map(({ replacedBy }) => replacedBy),
	);
	return [...sameDatePairs, ...pairInOrder(otherEntries, otherSessions)];
}

/** The result has the length of the shorter list. */
function pairInOrder(entries: PlanEntry[], sessions: readonly Session[]): Replacement[] {
	return entries.flatMap((entry, index) => {
		const replacedBy = sessions[index];
		return replacedBy ? { entry, replacedBy } : [];
	});
}
