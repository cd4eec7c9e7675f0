import type { Hobby } from "@whittle/contract/records";
import { formatISO } from "date-fns/formatISO";
import sortBy from "lodash/sortBy";
import { unparse } from "papaparse";
import type { PlanEntry } from "../planning/planEntry";
import { getDisplayDate } from "../records";

const FIELDS = [
	"hobby",
	"status",
	"planned_date",
	"practice_date",
	"completed_at",
	"duration_seconds",
	"duration_source",
	"note",
];

/** Excel reads a file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = "\uFEFF";

const CSV_OPTIONS = {
	// A spreadsheet whose locale separates fields with ; would split unquoted text at each one.
	quotes: (value: unknown) => typeof value === "string",
	// Papa Parse's default pattern misses a formula that spans several lines.
	escapeFormulae: /^(\s*[=+\-@]|[\t\r])/,
};

type Input = { hobbies: readonly Hobby[]; entries: readonly PlanEntry[] };

/**
 * Returns a row for each of `entries`, oldest first. Times are in the phone's time zone, with their
 * offset. Text that a spreadsheet would evaluate as a formula gets a leading '.
 */
export function buildSessionsCsv({ hobbies, entries }: Input): string {
	const namesByHobbyId = new Map(hobbies.map(({ id, name }) => [id, name]));
	const sortedEntries = sortBy(entries, ({ session }) => getDisplayDate(session));
	const data = sortedEntries.map(({ session, state }) => [
		namesByHobbyId.get(session.hobbyId),
		state,
		session.plannedDate,
		session.practiceDate,
		session.completedAt && formatISO(session.completedAt),
		session.durationSec,
		session.durationSource,
		session.note,
	]);
	return BYTE_ORDER_MARK + unparse({ fields: FIELDS, data }, CSV_OPTIONS);
}
