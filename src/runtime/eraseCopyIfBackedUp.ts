import type { ChangesQuery } from "@whittle/contract/sync";
import isEqual from "lodash/isEqual";
import type { LimitFunction } from "p-limit";
import type { Api } from "@/services/account";
import { hasErrorCode } from "@/services/api/ApiError";
import { selectHasUnsyncedData } from "@/store/selectors/syncSelectors";
import type { UserState } from "@/store/userStore";
import type { UserToken } from "./storedAccount";

type Dependencies = {
	api: Api;
	enqueueTransition: LimitFunction;
	/** Resolves to null if `userId` is signed in or has no copy. */
	readRetainedState: (userId: string) => Promise<UserState | null>;
	eraseRetainedCopy: (userId: string) => Promise<void>;
};

/**
 * Erases a signed-out user's copy if the server confirms that it has all of it. Records that are
 * marked as synced do not prove that, because the database may have been restored from a backup.
 */
export async function eraseCopyIfBackedUp(
	{ userId, token }: UserToken,
	{ api, enqueueTransition, readRetainedState, eraseRetainedCopy }: Dependencies,
): Promise<void> {
	const query = getConfirmationQuery(await enqueueTransition(readRetainedState, userId));
	if (query === null || (await isDatabaseRestored(api, token, query))) {
		return;
	}
	await enqueueTransition(async () => {
		// The user can have signed in and changed the copy during the request.
		if (isEqual(getConfirmationQuery(await readRetainedState(userId)), query)) {
			await eraseRetainedCopy(userId);
		}
	});
}

/** Returns null if there is no `state`, or if it holds data that was never synced. */
function getConfirmationQuery(state: UserState | null): ChangesQuery | null {
	if (state === null || selectHasUnsyncedData(state)) {
		return null;
	}
	const { phone, syncCheckpoint } = state;
	return { phoneId: phone.id, seenRevision: phone.seenRevision, cursor: syncCheckpoint.cursor };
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
