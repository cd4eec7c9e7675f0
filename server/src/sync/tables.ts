import { bigint, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { users } from "../users/tables";

export const phones = pgTable(
	"phones",
	{
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: "cascade" }),
		id: uuid().notNull(),
		/** The highest revision that a response has reported to this phone. */
		reportedRevision: bigint({ mode: "number" }).notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.id] })],
);
