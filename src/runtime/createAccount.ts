import type { AuthResponse, LoginRequest } from "@whittle/contract/api";
import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
	type AuthFailure,
	createAuthorizedSender,
	type SendAuthorized,
} from "@/observers/sync/createAuthorizedSender";
import { hasErrorCode } from "@/services/api/ApiError";
import type { Services } from "@/services/services";
import { updateSyncCheckpoint } from "@/store/actions/syncActions";
import { selectHasUnsyncedData } from "@/store/selectors/syncSelectors";
import type { UserStore } from "@/store/userStore";
import { clearSignedInState } from "./clearSignedInState";
import { createLocalCopies, type LocalCopy } from "./createLocalCopies";
import { createRetainedCopies } from "./createRetainedCopies";
import { startTokenRevoker } from "./startTokenRevoker";
import type { UserRuntime } from "./startUserRuntime";
import {
	readHasHadAccount,
	readSignedInUser,
	readUserToken,
	writeAccount,
	writeHasHadAccount,
} from "./storedAccount";

export type AccountState = {
	status: "loading" | "loadFailed" | "ready";
	/** Null while signed out. The fields below apply only then. */
	userRuntime: UserRuntime | null;
	/** Why the user was signed out, unless they chose to be. */
	authFailure: AuthFailure | null;
	hasHadAccount: boolean;
	/** The data that this phone keeps for its users' next sign-in. */
	retainedCopies: readonly LocalCopy[];
};

export type Account = StoreApi<AccountState> & {
	/** Loads the stored account if that has not happened yet. Resolves to null if there is none. */
	restoreAccount: () => Promise<UserRuntime | null>;
	/** Creates an account on the server and signs its user in. */
	signUp: (credentials: LoginRequest) => Promise<void>;
	signIn: (response: AuthResponse) => Promise<void>;
	/** The local copy is retained until the server has confirmed that it has all of it. */
	signOut: () => Promise<void>;
	/** Erases the local copy of an account that the server has deleted, and signs its user out. */
	eraseDeletedAccount: (userId: string) => Promise<void>;
	/** Does nothing if `userId` is signed in. */
	eraseRetainedCopy: (userId: string) => Promise<void>;
};

type StartUserRuntime = (store: UserStore, sendAuthorized: SendAuthorized) => UserRuntime;

/** Owns the signed-in user's runtime. Its transitions run one at a time. */
export function createAccount(services: Services, startUserRuntime: StartUserRuntime): Account {
	const { api, reportError } = services;
	const account = createStore<AccountState>(() => ({
		status: "loading",
		userRuntime: null,
		authFailure: null,
		hasHadAccount: false,
		retainedCopies: [],
	}));
	const enqueueTransition = pLimit(1);
	const localCopies = createLocalCopies(services);
	const retainedCopies = createRetainedCopies(localCopies, {
		api,
		enqueueTransition,
		isSignedIn,
		onErased: loadRetainedCopies,
	});
	const tokenRevoker = startTokenRevoker(services, {
		onBeforeRevoke: retainedCopies.eraseCopyIfBackedUp,
		hasRetainedCopy: (userId) => enqueueTransition(retainedCopies.hasCopy, userId),
		onAccountDeleted: (userId) => enqueueTransition(eraseDeletedAccount, userId),
	});

	function isSignedIn(userId: string): boolean {
		return account.getState().userRuntime?.store.getState().user.id === userId;
	}

	function activateStore(store: UserStore): void {
		const isActive = (): boolean =>
			account.getState().userRuntime?.sendAuthorized === sendAuthorized;
		const sendAuthorized = createAuthorizedSender(
			async () => {
				const userToken = await readUserToken(services);
				return isActive() && userToken?.userId === store.getState().user.id
					? userToken.token
					: null;
			},
			(authFailure) => enqueueTransition(async () => isActive() && signOut(authFailure)),
		);
		account.setState({ userRuntime: startUserRuntime(store, sendAuthorized), retainedCopies: [] });
	}

	/**
	 * `authFailure` is null if the user chose to sign out. A step that fails is reported, and does not
	 * keep the user signed in.
	 */
	async function signOut(authFailure: AuthFailure | null): Promise<void> {
		const { userRuntime } = account.getState();
		if (!userRuntime) {
			return;
		}
		account.setState({ userRuntime: null, authFailure, hasHadAccount: true });
		await userRuntime.stop().catch(reportError);
		const state = userRuntime.store.getState();
		const releaseCopy =
			authFailure === "account_deleted" ? localCopies.eraseCopy : localCopies.closeCopy;
		await releaseCopy(state.user.id).catch(reportError);
		await writeHasHadAccount(services).catch(reportError);
		await enqueueStoredToken().catch(reportError);
		await clearSignedInState(services);
		// A copy that may be erased in a moment is listed only once the server has been asked.
		if (authFailure !== null || selectHasUnsyncedData(state)) {
			await loadRetainedCopies().catch(reportError);
		}
		tokenRevoker
			.processQueue()
			.then(() => enqueueTransition(loadRetainedCopies))
			.catch(reportError);
	}

	async function enqueueStoredToken(): Promise<void> {
		const userToken = await readUserToken(services);
		if (userToken) {
			await tokenRevoker.enqueueToken(userToken);
		}
	}

	async function signIn(
		response: AuthResponse,
		{ isNewAccount }: { isNewAccount: boolean },
	): Promise<void> {
		await signOut(null);
		const store = await localCopies.openCopy(response.user);
		if (!isNewAccount && store.getState().hobbies.length === 0) {
			updateSyncCheckpoint(store, { isAwaitingDownload: true });
		}
		await writeAccount(services, response);
		activateStore(store);
	}

	/**
	 * A restore drops the accounts that are newer than its backup. Under its previous id, such an
	 * account opens its retained copy again.
	 */
	async function requestSignUp(credentials: LoginRequest): Promise<AuthResponse> {
		const copy = (await retainedCopies.listCopies()).find(
			({ email }) => email === credentials.email,
		);
		try {
			return await api.signUp({ ...credentials, userId: copy?.userId });
		} catch (error) {
			if (!copy || !hasErrorCode(error, "account_deleted")) {
				throw error;
			}
			await enqueueTransition(retainedCopies.eraseCopy, copy.userId);
			return api.signUp(credentials);
		}
	}

	async function signUp(credentials: LoginRequest): Promise<void> {
		// Only its token tells that a server of 2.0.0 or earlier deleted a retained copy's account.
		await tokenRevoker.processQueue();
		const response = await requestSignUp(credentials);
		await enqueueTransition(signIn, response, { isNewAccount: true });
	}

	async function loadRetainedCopies(): Promise<void> {
		account.setState({ retainedCopies: await retainedCopies.listCopies() });
	}

	async function eraseDeletedAccount(userId: string): Promise<void> {
		if (isSignedIn(userId)) {
			await signOut("account_deleted");
		} else {
			await retainedCopies.eraseCopy(userId);
			account.setState({ authFailure: "account_deleted" });
		}
	}

	async function loadStoredAccount(): Promise<void> {
		const user = await readSignedInUser(services);
		if (user) {
			activateStore(await localCopies.openCopy(user));
		} else {
			await clearSignedInState(services);
			const copies = await retainedCopies.listCopies();
			const hasHadAccount = copies.length > 0 || (await readHasHadAccount(services));
			account.setState({ retainedCopies: copies, hasHadAccount });
		}
		account.setState({ status: "ready" });
	}

	async function restoreAccount(): Promise<UserRuntime | null> {
		if (account.getState().status !== "ready") {
			await loadStoredAccount().catch((error) => {
				reportError(error);
				account.setState({ status: "loadFailed" });
			});
		}
		return account.getState().userRuntime;
	}

	return {
		...account,
		restoreAccount: () => enqueueTransition(restoreAccount),
		signUp,
		signIn: (response) => enqueueTransition(signIn, response, { isNewAccount: false }),
		signOut: () => enqueueTransition(signOut, null),
		eraseDeletedAccount: (userId) => enqueueTransition(eraseDeletedAccount, userId),
		eraseRetainedCopy: (userId) => enqueueTransition(retainedCopies.eraseCopy, userId),
	};
}
