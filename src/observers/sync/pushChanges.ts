import { updateAccountRequestSchema } from "@whittle/contract/sync";
import omit from "lodash/omit";
import { upsertRecords } from "@/store/actions/recordChanges";
import { isQueued, selectQueuedRecords } from "@/store/selectors/syncSelectors";
import { confirmSentNotes, markNotesUnconfirmed } from "./noteBases";
import { pushBatch } from "./pushBatch";
import { receiveRecords } from "./receiveRecords";
import { splitIntoBatches } from "./splitIntoBatches";
import { sendAsPhone, type SyncContext } from "./syncContext";

/**
 * Sends the queued records, parents first. Rejects at the first failed request. A record whose
 * parent was queued during this push waits for the next one, since the server may not know it.
 */
export async function pushChanges(context: SyncContext): Promise<void> {
	const { store } = context;
	await pushUser(context);
	await pushHobbies(context);
	// After a merge the weekdays are assigned again, which queues the hobbies that move.
	await pushHobbies(context);
	for (const batch of splitIntoBatches(selectQueuedRecords(store.getState()).timeOff)) {
		await pushBatch(context, "timeOff", batch);
	}
	await pushSessions(context);
	await pushMedia(context);
}

async function pushUser(context: SyncContext): Promise<void> {
	const { store, api } = context;
	const { user } = store.getState();
	if (!isQueued(user)) {
		return;
	}
	const request = updateAccountRequestSchema.parse(user);
	const response = await sendAsPhone(context, (token, query) =>
		api.updateAccount(token, query, request),
	);
	if (store.getState().user.updatedAt === user.updatedAt) {
		receiveRecords(store, { user: omit(response, "revision") });
	}
}

async function pushHobbies(context: SyncContext): Promise<void> {
	for (const batch of splitIntoBatches(selectQueuedRecords(context.store.getState()).hobbies)) {
		await pushBatch(context, "hobbies", batch);
	}
}

async function pushSessions(context: SyncContext): Promise<void> {
	const { store } = context;
	const { hobbies, sessions } = selectQueuedRecords(store.getState());
	const queuedHobbyIds = new Set(hobbies.map(({ id }) => id));
	for (const batch of splitIntoBatches(
		sessions.filter(({ hobbyId }) => !queuedHobbyIds.has(hobbyId)),
	)) {
		try {
			const supersededSessions = await pushBatch(context, "sessions", batch);
			upsertRecords(store, { sessions: confirmSentNotes(store.getState(), supersededSessions) });
		} catch (error) {
			upsertRecords(store, { sessions: markNotesUnconfirmed(store.getState(), batch) });
			throw error;
		}
	}
}

async function pushMedia(context: SyncContext): Promise<void> {
	const { sessions, media } = selectQueuedRecords(context.store.getState());
	const queuedSessionIds = new Set(sessions.map(({ id }) => id));
	for (const batch of splitIntoBatches(
		media.filter(({ sessionId }) => !queuedSessionIds.has(sessionId)),
	)) {
		await pushBatch(context, "media", batch);
	}
}
