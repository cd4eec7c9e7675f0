import type { ChangesQuery } from "@whittle/contract/sync";
import isEqual from "lodash/isEqual";
import type { LimitFunction } from "p-limit";
import type { Api } from "@/services/account";
import { hasErrorCode } from "@/services/api/ApiError";
import { selectHasUnsyncedData } from "@/store/selectors/syncSelectors";
import type { LocalCopies, LocalCopy } from "./createLocalCopies";
import type { UserToken } from "./storedAccount";

/** The local copies of signed-out users. Each function ignores the signed-in user's. */
type RetainedCopies = {
	listCopies: () => Promise<LocalCopy[]>;
	hasCopy: (userId: string) => Promise<boolean>;
	eraseCopy: (userId: string) => Promise<void>;
	/**
	 * Erases the copy if the server confirms that it has all of it. Records that are marked as synced
	 * do not prove that, because the database may have been restored. Call it outside a transition.
	 */
	eraseCopyIfBackedUp: (userToken: UserToken) => Promise<void>;
};

type Dependencies = {
	api: Api;
	enqueueTransition: LimitFunction;
	isSignedIn: (userId: string) => boolean;
	onErased: () => Promise<void>;
};

export function createRetainedCopies(
	localCopies: LocalCopies,
	{ api, enqueueTransition, isSignedIn, onErased }: Dependencies,
): RetainedCopies {
	async function listCopies(): Promise<LocalCopy[]> {
		return (await localCopies.listCopies()).filter(({ userId }) => !isSignedIn(userId));
	}

	async function hasCopy(userId: string): Promise<boolean> {
		return (await listCopies()).some((copy) => copy.userId === userId);
	}

	async function eraseCopy(userId: string): Promise<void> {
		if (!isSignedIn(userId)) {
			await localCopies.eraseCopy(userId);
			await onErased();
		}
	}

	/** Resolves to null if no copy is retained, or if it holds data that was never synced. */
	async function readConfirmationQuery(userId: string): Promise<ChangesQuery | null> {
		const state = isSignedIn(userId) ? null : await localCopies.readState(userId);
		if (state === null || selectHasUnsyncedData(state)) {
			return null;
		}
		const { phone, syncCheckpoint } = state;
		return { phoneId: phone.id, seenRevision: phone.seenRevision, cursor: syncCheckpoint.cursor };
	}

	async function eraseCopyIfBackedUp({ userId, token }: UserToken): Promise<void> {
		const query = await enqueueTransition(readConfirmationQuery, userId);
		if (query === null || (await isDatabaseRestored(api, token, query))) {
			return;
		}
		await enqueueTransition(async () => {
			// The user can have signed in and changed the copy during the request.
			if (isEqual(await readConfirmationQuery(userId), query)) {
				await eraseCopy(userId);
			}
		});
	}

	return { listCopies, hasCopy, eraseCopy, eraseCopyIfBackedUp };
}

async function isDatabaseRestored(api: Api, token: string, query: ChangesQuery): Promise<boolean> {
	try {
		await api.getChanges(token, query);
		return false;
	} catch (error) {
		if (hasErrorCode(error, "cursor_ahead")) {
			return true;
		}
		throw error;
	}
}
