import type { User } from "@whittle/contract/records";
import { getMediaDirectory } from "@/domain/media/mediaPaths";
import type { Services } from "@/services/services";
import { openUserStore } from "@/store/openUserStore";
import { eraseUserData } from "@/store/persistence/eraseUserData";
import { listStoredUserIds, readStoredUser } from "@/store/persistence/storedUsers";
import type { UserState, UserStore } from "@/store/userStore";

/** One account's records and files on this phone. `email` is null if its user record is lost. */
export type LocalCopy = { userId: string; email: string | null };

export type LocalCopies = {
	listCopies: () => Promise<LocalCopy[]>;
	openCopy: (user: User) => Promise<UserStore>;
	/** A store whose changes cannot be written stays open, for its user's next sign-in. */
	closeCopy: (userId: string) => Promise<void>;
	/** Opens the copy and closes it again. Resolves to null if its user record is missing. */
	readState: (userId: string) => Promise<UserState | null>;
	eraseCopy: (userId: string) => Promise<void>;
};

export function createLocalCopies(services: Services): LocalCopies {
	const { storage, files } = services;
	const openStores = new Map<string, UserStore>();

	async function readCopy(userId: string): Promise<LocalCopy> {
		const user = await readStoredUser(services, userId);
		return { userId, email: user?.email ?? null };
	}

	async function closeStore(userId: string): Promise<void> {
		await openStores.get(userId)?.closeStore();
		openStores.delete(userId);
	}

	async function openCopy(user: User): Promise<UserStore> {
		const store = openStores.get(user.id) ?? (await openUserStore(user, services));
		openStores.set(user.id, store);
		return store;
	}

	async function closeCopy(userId: string): Promise<void> {
		const isWritten = await openStores.get(userId)?.flushWrites();
		if (isWritten) {
			await closeStore(userId);
		}
	}

	return {
		openCopy,
		closeCopy,
		async listCopies() {
			const userIds = await listStoredUserIds(storage);
			return Promise.all(userIds.map(readCopy));
		},
		async readState(userId) {
			const user = await readStoredUser(services, userId);
			if (!user) {
				return null;
			}
			const store = await openCopy(user);
			await closeCopy(userId);
			return store.getState();
		},
		async eraseCopy(userId) {
			await closeStore(userId);
			files.deleteDirectory(getMediaDirectory(userId));
			// While another user's store is open, a temporary file can be that user's running capture.
			if (openStores.size === 0) {
				files.clearTemporaryFiles();
			}
			await eraseUserData(storage, userId);
		},
	};
}
