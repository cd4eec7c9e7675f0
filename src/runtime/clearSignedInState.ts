import { clearWidget } from "@/observers/widget/clearWidget";
import type { Services } from "@/services/services";
import { removeAccount } from "./storedAccount";

/**
 * Removes what a signed-out phone must not hold or show. Every signed-out launch repeats it, which
 * retries a failed step and discards a token that the iOS keychain kept through a reinstall.
 */
export async function clearSignedInState(services: Services): Promise<void> {
	const steps = [
		removeAccount(services),
		services.notifications.clearNotifications(),
		clearWidget(services),
	];
	await Promise.all(steps.map((step) => step.catch(services.reportError)));
}
