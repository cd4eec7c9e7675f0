import { bigint, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, timeOfDay } from "../database/columns";

export const users = pgTable("users", {
	id: uuid().primaryKey().defaultRandom(),
	email: text().notNull().unique(),
	passwordHash: text().notNull(),
	dailyReminderTime: timeOfDay(),
	createdAt: instant().notNull(),
	updatedAt: instant().notNull(),
	/** The counter that the revisions of this user's records are taken from. */
	revision: bigint({ mode: "number" }).notNull().default(0),
});
