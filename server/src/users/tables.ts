import type { Weekday } from "@whittle/contract/primitives";
import type { FieldVersions } from "@whittle/contract/records";
import { bigint, jsonb, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";
import { instant, timeOfDay } from "../database/columns";

export const users = pgTable("users", {
	id: uuid().primaryKey().defaultRandom(),
	email: text().notNull().unique(),
	passwordHash: text().notNull(),
	dailyReminderTime: timeOfDay(),
	unavailableWeekdays: smallint().array().$type<Weekday[]>().notNull().default([]),
	fieldVersions: jsonb().$type<FieldVersions>().notNull().default({}),
	createdAt: instant().notNull(),
	updatedAt: instant().notNull(),
	/** The counter that the revisions of this user's records are taken from. */
	revision: bigint({ mode: "number" }).notNull().default(0),
});

/** Tells a deleted account from one that a restore dropped, whose id a sign-up may use again. */
export const deletedUsers = pgTable("deleted_users", {
	idHash: text().primaryKey(),
});
