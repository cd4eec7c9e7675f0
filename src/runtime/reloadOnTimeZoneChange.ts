import type { Lifecycle } from "@/services/system";

/**
 * Hermes caches the UTC offset until it restarts, so local dates would be wrong after travel. The
 * reload waits for a successful `flushWrites`, because it discards whatever is only in memory.
 */
export function reloadOnTimeZoneChange(
	lifecycle: Lifecycle,
	flushWrites: () => Promise<boolean>,
): void {
	const launchTimeZone = lifecycle.getTimeZone();
	lifecycle.subscribeToForeground(async () => {
		if ((await flushWrites()) && lifecycle.getTimeZone() !== launchTimeZone) {
			await lifecycle.reloadApp();
		}
	});
}
