import type { Hobby, Session } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import { unparse } from "papaparse";
import { getDisplayDate, isNotDeleted } from "../records";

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

/** Papa Parse's default pattern misses a formula that spans several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

type Input = { hobbies: readonly Hobby[]; sessions: readonly Session[] };

/** Returns every live session, oldest first. Text that a spreadsheet would run gets a leading '. */
export function buildSessionsCsv({ hobbies, sessions }: Input): string {
	const namesByHobbyId = new Map(hobbies.map(({ id, name }) => [id, name]));
	const data = sortBy(sessions.filter(isNotDeleted), getDisplayDate).map((session) => [
		namesByHobbyId.get(session.hobbyId),
		session.status,
		session.plannedDate,
		session.practiceDate,
		session.completedAt,
		session.durationSec,
		session.durationSource,
		session.note,
	]);
	return BYTE_ORDER_MARK + unparse({ fields: FIELDS, data }, { escapeFormulae: FORMULA_PATTERN });
}
