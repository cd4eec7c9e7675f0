import { sql } from "drizzle-orm";
import {
	bigint,
	check,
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
import { syncedColumns } from "../records/syncedColumns";
import { sessions } from "../sessions/tables";

export const mediaKind = pgEnum("media_kind", ["photo", "video", "audio"]);

export const media = pgTable(
	"media",
	{
		...syncedColumns,
		sessionId: uuid().notNull(),
		kind: mediaKind().notNull(),
		remoteKey: text(),
		sizeBytes: bigint({ mode: "number" }).notNull().default(0),
		durationSec: integer(),
		filterId: text(),
		createdAt: instant().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.userId, table.id] }),
		foreignKey({
			columns: [table.userId, table.sessionId],
			foreignColumns: [sessions.userId, sessions.id],
		}).onDelete("cascade"),
		uniqueIndex("media_revision_index").on(table.userId, table.revision),
		uniqueIndex("media_remote_key_index").on(table.remoteKey),
		index("media_session_index").on(table.sessionId, table.userId),
		check("media_remote_key_set", sql`(deleted_at IS NULL) = (remote_key IS NOT NULL)`),
		check("media_size_range", sql`size_bytes >= 0`),
		check("media_duration_range", sql`duration_sec >= 0`),
	],
);
