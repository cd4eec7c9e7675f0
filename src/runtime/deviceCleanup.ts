import { getMediaDirectory } from "@/domain/media/mediaPaths";
import { clearWidget } from "@/observers/widget/clearWidget";
import type { Services } from "@/services/services";
import { eraseUserData } from "@/store/persistence/eraseUserData";
import { removeAccount } from "./storedAccount";

/** Erases every record and file of `userId` from this phone. */
export async function eraseLocalCopy(services: Services, userId: string): Promise<void> {
	services.files.deleteDirectory(getMediaDirectory(userId));
	services.files.clearTemporaryFiles();
	await eraseUserData(services.storage, userId);
}

/**
 * Removes what a signed-out phone must not hold or show. Every signed-out launch repeats it, which
 * retries a failed step and discards a token that the iOS keychain kept through a reinstall.
 */
export async function clearSignedInState(services: Services): Promise<void> {
	await Promise.allSettled([
		removeAccount(services),
		services.notifications.clearNotifications(),
		clearWidget(services.widget),
	]);
}
