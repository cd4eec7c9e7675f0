import type { FieldVersions } from "@whittle/contract/records";
import { bigint, jsonb, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";

export const syncedColumns = {
	userId: uuid().notNull(),
	id: uuid().notNull(),
	/** Unique among all of a user's records, so that a page of changes can end at any record. */
	revision: bigint({ mode: "number" }).notNull(),
	fieldVersions: jsonb().$type<FieldVersions>().notNull().default({}),
	updatedAt: instant().notNull(),
	deletedAt: instant(),
};
