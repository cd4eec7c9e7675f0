import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { users } from "../users/tables";

export const resetTokens = pgTable(
	"reset_tokens",
	{
		tokenHash: text().primaryKey(),
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: "cascade" }),
		expiresAt: instant().notNull(),
	},
	(table) => [index("reset_tokens_user_index").on(table.userId)],
);
