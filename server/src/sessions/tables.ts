import { sql } from "drizzle-orm";
import {
	boolean,
	check,
	date,
	foreignKey,
	index,
	integer,
	pgEnum,
	pgTable,
	primaryKey,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { hobbies } from "../hobbies/tables";
import { syncedColumns } from "../records/syncedColumns";

export const sessionStatus = pgEnum("session_status", ["planned", "done", "skipped"]);
export const durationSource = pgEnum("duration_source", ["timed", "typed", "usual"]);

export const sessions = pgTable(
	"sessions",
	{
		...syncedColumns,
		hobbyId: uuid().notNull(),
		originalDate: date(),
		plannedDate: date(),
		practiceDate: date(),
		status: sessionStatus().notNull(),
		isUserEdited: boolean().notNull(),
		completedAt: instant(),
		durationSec: integer(),
		durationSource: durationSource(),
		replacedDurationSec: integer(),
		hasStopwatchTime: boolean().notNull().default(false),
		note: text().notNull(),
		mediaIds: uuid().array().notNull().default([]),
	},
	(table) => [
		primaryKey({ columns: [table.userId, table.id] }),
		foreignKey({
			columns: [table.userId, table.hobbyId],
			foreignColumns: [hobbies.userId, hobbies.id],
		}).onDelete("cascade"),
		uniqueIndex("sessions_revision_index").on(table.userId, table.revision),
		index("sessions_hobby_index").on(table.hobbyId, table.userId),
		check("sessions_completed_at_set", sql`(status = 'done') = (completed_at IS NOT NULL)`),
		check("sessions_practice_date_set", sql`status <> 'done' OR practice_date IS NOT NULL`),
		check("sessions_duration_range", sql`duration_sec > 0`),
		check("sessions_duration_source_set", sql`(duration_sec IS NULL) = (duration_source IS NULL)`),
	],
);
