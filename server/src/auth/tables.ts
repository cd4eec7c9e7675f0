import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { users } from "../users/tables";

export const bearerTokens = pgTable(
	"bearer_tokens",
	{
		tokenHash: text().primaryKey(),
		/** Null after the account's deletion, so that its other phones get `account_deleted`. */
		userId: uuid().references(() => users.id, { onDelete: "set null" }),
		/** A revoked token keeps its row, so that a signed-out phone gets `account_deleted` too. */
		isRevoked: boolean().notNull().default(false),
	},
	(table) => [index("bearer_tokens_user_index").on(table.userId)],
);

export const rateLimits = pgTable(
	"rate_limits",
	{
		/** The hash of a route and a client address. */
		keyHash: text().primaryKey(),
		requestCount: integer().notNull(),
		expiresAt: instant().notNull(),
	},
	(table) => [index("rate_limits_expiry_index").on(table.expiresAt)],
);
