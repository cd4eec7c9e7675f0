import pLimit from "p-limit";
import { getAuthFailure } from "@/observers/sync/createAuthorizedSender";
import { ApiError } from "@/services/api/ApiError";
import type { Services } from "@/services/services";
import { parseStoredValue } from "@/store/persistence/parseStoredValue";
import { createSerialTask } from "@/utils/createSerialTask";
import { type UserToken, userTokenSchema } from "./storedAccount";

const QUEUE_KEY = "whittle.signedOutTokens";

const queueSchema = userTokenSchema.array();

type Callbacks = {
	hasRetainedCopy: (userId: string) => Promise<boolean>;
	onAccountDeleted: (userId: string) => Promise<void>;
};

export type TokenRevoker = {
	/** Resolves once `userToken` is stored in the queue, without waiting for the server. */
	enqueueToken: (userToken: UserToken) => Promise<void>;
};

/**
 * Revokes the tokens of ended sign-ins: at once, and again at launch, on foreground and on
 * reconnect. A token stays queued while this phone retains its user's data, because the server
 * answers even a revoked token with `account_deleted` once the account is gone.
 */
export function startTokenRevoker(
	services: Services,
	{ hasRetainedCopy, onAccountDeleted }: Callbacks,
): TokenRevoker {
	const { api, secureStorage, reportError } = services;
	const enqueueUpdate = pLimit(1);

	async function readQueue(): Promise<UserToken[]> {
		return parseStoredValue(await secureStorage.getItem(QUEUE_KEY), queueSchema, reportError) ?? [];
	}

	function updateQueue(getNextQueue: (queue: UserToken[]) => UserToken[]): Promise<void> {
		return enqueueUpdate(async () => {
			const queue = getNextQueue(await readQueue());
			return queue.length === 0
				? secureStorage.removeItem(QUEUE_KEY)
				: secureStorage.setItem(QUEUE_KEY, JSON.stringify(queue));
		});
	}

	async function revokeToken({ userId, token }: UserToken): Promise<void> {
		try {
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
		}
	}

	/** A failed request is expected, and leaves its token in the queue. */
	function handleError(error: unknown): void {
		if (!(error instanceof ApiError)) {
			reportError(error);
		}
	}

	const revokeQueuedTokens = createSerialTask(async () => {
		for (const userToken of await readQueue()) {
			await revokeToken(userToken).catch(handleError);
		}
	});

	function processQueue(): void {
		revokeQueuedTokens().catch(reportError);
	}

	services.lifecycle.subscribeToForeground(processQueue);
	services.subscribeToReconnect(processQueue);
	processQueue();

	return {
		async enqueueToken(userToken) {
			await updateQueue((queue) => [...queue, userToken]);
			processQueue();
		},
	};
}
