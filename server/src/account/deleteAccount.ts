import type { FastifyInstance } from "fastify";
import { runTransaction } from "../database/connection";
import { deleteUser } from "../users/repository";

/** The rows go first: the hourly cleanup removes any files that a crash leaves without a record. */
export async function deleteAccount(
	{ database, storage }: FastifyInstance,
	userId: string,
): Promise<void> {
	await runTransaction(database, (transaction) => deleteUser(transaction, userId));
	await storage.removeUserFiles(userId);
}
