import type { AuthResponse } from "@whittle/contract/api";
import noop from "lodash/noop";
import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
	type AuthFailure,
	createAuthorizedSender,
	type SendAuthorized,
} from "@/observers/sync/createAuthorizedSender";
import type { Services } from "@/services/services";
import { updateSyncCheckpoint } from "@/store/actions/syncActions";
import { openUserStore } from "@/store/openUserStore";
import { selectHasUnsyncedData } from "@/store/selectors/syncSelectors";
import type { UserState, UserStore } from "@/store/userStore";
import { clearSignedInState, eraseLocalCopy } from "./deviceCleanup";
import type { UserRuntime } from "./startUserRuntime";
import { readSignedInUser, readToken, writeAccount } from "./storedAccount";

export type AccountState = {
	status: "loading" | "loadFailed" | "ready";
	/** Null while signed out. */
	userRuntime: UserRuntime | null;
	/** Why the user was signed out, unless they chose to be. */
	authFailure: AuthFailure | null;
};

export type Account = StoreApi<AccountState> & {
	/** Loads the stored account if that has not happened yet. Resolves to null if there is none. */
	restoreAccount: () => Promise<UserRuntime | null>;
	/** `isNewAccount` skips the wait for the first download. */
	signIn: (response: AuthResponse, options?: { isNewAccount: boolean }) => Promise<void>;
	/** Erases the local copy too, unless it holds something that the server lacks. */
	signOut: () => Promise<void>;
	/** Signs out and erases the local copy of an account that the server has deleted. */
	eraseAccount: () => Promise<void>;
};

type StartUserRuntime = (store: UserStore, sendAuthorized: SendAuthorized) => UserRuntime;

/** Owns the signed-in user's runtime. Its transitions run one at a time. */
export function createAccount(services: Services, startUserRuntime: StartUserRuntime): Account {
	const account = createStore<AccountState>(() => ({
		status: "loading",
		userRuntime: null,
		authFailure: null,
	}));
	const enqueueTransition = pLimit(1);
	// Stores with changes that could not be written, kept open for their users' next sign-in.
	const unwrittenStores = new Map<string, UserStore>();

	function activateStore(store: UserStore): void {
		const userId = store.getState().user.id;
		const isActive = (): boolean => account.getState().userRuntime?.store === store;
		const sendAuthorized = createAuthorizedSender(
			async () => (isActive() ? readToken(services, userId) : null),
			(authFailure) => enqueueTransition(async () => isActive() && handleAuthFailure(authFailure)),
		);
		account.setState({ userRuntime: startUserRuntime(store, sendAuthorized), authFailure: null });
	}

	async function closeActiveStore(shouldErase: (state: UserState) => boolean): Promise<void> {
		const { userRuntime } = account.getState();
		if (!userRuntime) {
			return;
		}
		account.setState({ userRuntime: null });
		await userRuntime.stop();
		const { store } = userRuntime;
		await releaseStore(store, shouldErase(store.getState())).finally(() =>
			clearSignedInState(services),
		);
	}

	async function releaseStore(store: UserStore, shouldErase: boolean): Promise<void> {
		const userId = store.getState().user.id;
		if (!shouldErase && !(await store.flushWrites())) {
			unwrittenStores.set(userId, store);
			return;
		}
		unwrittenStores.delete(userId);
		await store.closeStore();
		if (shouldErase) {
			await eraseLocalCopy(services, userId);
		}
	}

	function handleAuthFailure(authFailure: AuthFailure): Promise<void> {
		account.setState({ authFailure });
		return closeActiveStore(() => authFailure === "account_deleted");
	}

	async function signOut(): Promise<void> {
		// Signing out works offline, so a failure to revoke the token is not an error.
		account.getState().userRuntime?.sendAuthorized(services.api.signOut).catch(noop);
		await closeActiveStore((state) => !selectHasUnsyncedData(state));
	}

	async function signIn(response: AuthResponse, isNewAccount: boolean): Promise<void> {
		await closeActiveStore(
			(state) => state.user.id !== response.user.id && !selectHasUnsyncedData(state),
		);
		const store =
			unwrittenStores.get(response.user.id) ?? (await openUserStore(response.user, services));
		if (!isNewAccount && store.getState().hobbies.length === 0) {
			updateSyncCheckpoint(store, { isAwaitingDownload: true });
		}
		await writeAccount(services, response);
		activateStore(store);
	}

	async function loadStoredAccount(): Promise<void> {
		try {
			const user = await readSignedInUser(services);
			if (user) {
				activateStore(await openUserStore(user, services));
			} else {
				await clearSignedInState(services);
			}
			account.setState({ status: "ready" });
		} catch (error) {
			services.reportError(error);
			account.setState({ status: "loadFailed" });
		}
	}

	async function restoreAccount(): Promise<UserRuntime | null> {
		if (account.getState().status !== "ready") {
			await loadStoredAccount();
		}
		return account.getState().userRuntime;
	}

	return {
		...account,
		restoreAccount: () => enqueueTransition(restoreAccount),
		signIn: (response, options) =>
			enqueueTransition(() => signIn(response, options?.isNewAccount ?? false)),
		signOut: () => enqueueTransition(signOut),
		eraseAccount: () => enqueueTransition(() => handleAuthFailure("account_deleted")),
	};
}
