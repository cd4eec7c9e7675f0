import { sql } from "drizzle-orm";
import { check, date, foreignKey, pgTable, primaryKey, uniqueIndex } from "drizzle-orm/pg-core";
import { syncedColumns } from "../records/syncedColumns";
import { users } from "../users/tables";

export const timeOff = pgTable(
	"time_off",
	{ ...syncedColumns, startDate: date().notNull(), endDate: date().notNull() },
	(table) => [
		primaryKey({ columns: [table.userId, table.id] }),
		foreignKey({ columns: [table.userId], foreignColumns: [users.id] }).onDelete("cascade"),
		uniqueIndex("time_off_revision_index").on(table.userId, table.revision),
		check("time_off_date_order", sql`start_date <= end_date`),
	],
);
