import pLimit from "p-limit";
import { z } from "zod";
import { getAuthFailure } from "@/observers/sync/createAuthorizedSender";
import { ApiError } from "@/services/api/ApiError";
import type { Services } from "@/services/services";
import { parseStoredValue } from "@/store/persistence/parseStoredValue";
import { createSerialTask } from "@/utils/createSerialTask";
import { type UserToken, userTokenSchema } from "./storedAccount";

const QUEUE_KEY = "whittle.signedOutTokens";

const queueSchema = userTokenSchema.extend({ isRevoked: z.boolean().default(false) }).array();

type QueuedToken = z.infer<typeof queueSchema>[number];

type Callbacks = {
	/** The last use of a valid token. If it rejects without an auth failure, it is retried. */
	onBeforeRevoke: (userToken: UserToken) => Promise<void>;
	hasRetainedCopy: (userId: string) => Promise<boolean>;
	onAccountDeleted: (userId: string) => Promise<void>;
};

export type TokenRevoker = {
	enqueueToken: (userToken: UserToken) => Promise<void>;
	/** Tries each queued token once. Never rejects. */
	processQueue: () => Promise<void>;
};

/**
 * Revokes the tokens of ended sign-ins at launch, on foreground and on reconnect. A token stays
 * queued while this phone retains its user's data, because the server answers even a revoked token
 * with `account_deleted` once the account is gone.
 */
export function startTokenRevoker(
	services: Services,
	{ onBeforeRevoke, hasRetainedCopy, onAccountDeleted }: Callbacks,
): TokenRevoker {
	const { api, secureStorage, reportError } = services;
	const enqueueUpdate = pLimit(1);

	async function readQueue(): Promise<QueuedToken[]> {
		return parseStoredValue(await secureStorage.getItem(QUEUE_KEY), queueSchema, reportError) ?? [];
	}

	function updateQueue(getNextQueue: (queue: QueuedToken[]) => QueuedToken[]): Promise<void> {
		return enqueueUpdate(async () => {
			const queue = getNextQueue(await readQueue());
			return queue.length === 0
				? secureStorage.removeItem(QUEUE_KEY)
				: secureStorage.setItem(QUEUE_KEY, JSON.stringify(queue));
		});
	}

	async function revokeToken({ userId, token, isRevoked }: QueuedToken): Promise<void> {
		try {
			if (!isRevoked) {
				await onBeforeRevoke({ userId, token });
			}
			await api.signOut(token);
		} catch (error) {
			const authFailure = getAuthFailure(error);
			if (authFailure === null) {
				throw error;
			}
			if (authFailure === "account_deleted") {
				await onAccountDeleted(userId);
			}
		}
		if (!(await hasRetainedCopy(userId))) {
			await updateQueue((queue) => queue.filter((entry) => entry.token !== token));
		} else if (!isRevoked) {
			await updateQueue((queue) =>
				queue.map((entry) => (entry.token === token ? { ...entry, isRevoked: true } : entry)),
			);
		}
	}

	/** A failed request is expected, and leaves its token in the queue. */
	function handleError(error: unknown): void {
		if (!(error instanceof ApiError)) {
			reportError(error);
		}
	}

	const revokeQueuedTokens = createSerialTask(async () => {
		for (const queuedToken of await readQueue()) {
			await revokeToken(queuedToken).catch(handleError);
		}
	});

	function processQueue(): Promise<void> {
		return revokeQueuedTokens().catch(reportError);
	}

	services.lifecycle.subscribeToForeground(processQueue);
	services.subscribeToReconnect(processQueue);
	void processQueue();

	return {
		enqueueToken: (userToken) =>
			updateQueue((queue) => [...queue, { ...userToken, isRevoked: false }]),
		processQueue,
	};
}
