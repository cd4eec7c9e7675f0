import type { PhoneQuery } from "@whittle/contract/sync";
import { and, eq, sql } from "drizzle-orm";
import type { Database, DatabasePool } from "../database/connection";
import { ApiError } from "../http/ApiError";
import { getAccount } from "../users/repository";
import { runUserWrite, type UserWrite } from "../users/userWrite";
import { phones } from "./tables";

// A restore returns each phone's reportedRevision to its value at the backup, and no other phone's
// writes raise it. So a phone that has seen a higher one holds something that the database may lack.

export async function assertNotRestored(
	database: Database,
	userId: string,
	{ phoneId, seenRevision }: PhoneQuery,
): Promise<void> {
	if (phoneId === undefined) {
		return;
	}
	const [phone] = await database
		.select()
		.from(phones)
		.where(and(eq(phones.userId, userId), eq(phones.id, phoneId)));
	const reportedRevision = phone?.reportedRevision ?? 0;
	if (seenRevision > reportedRevision) {
		throw new ApiError(
			"cursor_ahead",
			`querystring.seenRevision: must be at most ${reportedRevision}, received ${seenRevision}`,
		);
	}
}

export async function saveReportedRevision(
	database: Database,
	userId: string,
	{ phoneId, seenRevision }: PhoneQuery,
	revision: number,
): Promise<void> {
	if (phoneId === undefined || revision <= seenRevision) {
		return;
	}
	await database
		.insert(phones)
		.values({ userId, id: phoneId, reportedRevision: revision })
		.onConflictDoUpdate({
			target: [phones.userId, phones.id],
			set: { reportedRevision: sql`greatest(${phones.reportedRevision}, ${revision})` },
		});
}

/** Runs a phone's write, and returns its result with the revision to report. */
export function runPhoneWrite<Result>(
	pool: DatabasePool,
	userId: string,
	query: PhoneQuery,
	runWrite: (write: UserWrite) => Promise<Result>,
): Promise<Result & { revision: number }> {
	return runUserWrite(pool, userId, async (write) => {
		await assertNotRestored(write.transaction, userId, query);
		const result = await runWrite(write);
		const { revision } = await getAccount(write.transaction, userId);
		await saveReportedRevision(write.transaction, userId, query, revision);
		return { ...result, revision };
	});
}
