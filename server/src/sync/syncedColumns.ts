import { bigint, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";

export const syncedColumns = {
	userId: uuid().notNull(),
	id: uuid().notNull(),
	/** Unique among all of a user's records, so that a page of changes can end at any record. */
	revision: bigint({ mode: "number" }).notNull(),
	updatedAt: instant().notNull(),
	deletedAt: instant(),
};
