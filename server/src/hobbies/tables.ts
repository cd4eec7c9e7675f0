import { MAX_HOBBY_NAME_LENGTH } from "@whittle/contract/limits";
import type { Weekday } from "@whittle/contract/primitives";
import type { Pause, ScheduleEntry } from "@whittle/contract/records";
import { sql } from "drizzle-orm";
import {
	boolean,
	check,
	date,
	foreignKey,
	jsonb,
	pgEnum,
	pgTable,
	primaryKey,
	smallint,
	text,
	uniqueIndex,
	varchar,
} from "drizzle-orm/pg-core";
import { instant, timeOfDay } from "../database/columns";
import { syncedColumns } from "../records/syncedColumns";
import { users } from "../users/tables";

export const scheduleMode = pgEnum("schedule_mode", ["weekdays", "count"]);
export const reminderMode = pgEnum("reminder_mode", ["off", "daily", "custom"]);

export const hobbies = pgTable(
	"hobbies",
	{
		...syncedColumns,
		name: varchar({ length: MAX_HOBBY_NAME_LENGTH }).notNull(),
		color: text().notNull(),
		icon: text().notNull(),
		scheduleMode: scheduleMode().notNull(),
		weekdays: smallint().array().$type<Weekday[]>().notNull(),
		perWeek: smallint(),
		archived: boolean().notNull(),
		scheduleStartDate: date().notNull(),
		scheduleUpdatedAt: instant().notNull(),
		scheduleHistory: jsonb().$type<ScheduleEntry[]>().notNull().default([]),
		pauses: jsonb().$type<Pause[]>().notNull().default([]),
		reminderMode: reminderMode().notNull(),
		reminderTime: timeOfDay(),
		createdAt: instant().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.userId, table.id] }),
		foreignKey({ columns: [table.userId], foreignColumns: [users.id] }).onDelete("cascade"),
		uniqueIndex("hobbies_revision_index").on(table.userId, table.revision),
		check("hobbies_weekdays_range", sql`weekdays <@ '{1,2,3,4,5,6,7}'`),
		check("hobbies_weekdays_set", sql`schedule_mode <> 'weekdays' OR cardinality(weekdays) > 0`),
		check("hobbies_per_week_range", sql`per_week BETWEEN 1 AND 7`),
		check("hobbies_per_week_set", sql`schedule_mode <> 'count' OR per_week IS NOT NULL`),
		check("hobbies_reminder_time_set", sql`reminder_mode <> 'custom' OR reminder_time IS NOT NULL`),
	],
);
