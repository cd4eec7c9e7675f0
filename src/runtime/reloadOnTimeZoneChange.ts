import type { Lifecycle, SystemServices } from "@/services/system";
import type { UserStore } from "@/store/userStore";

type FlushWrites = UserStore["flushWrites"];

/** Hermes caches the UTC offset until it restarts, so local dates would be wrong after travel. */
export function reloadOnTimeZoneChange(
	{ lifecycle, reportError }: Pick<SystemServices, "lifecycle" | "reportError">,
	flushWrites: FlushWrites,
): void {
	lifecycle.subscribeToForeground(() => {
		if (lifecycle.hasTimeZoneChanged()) {
			flushAndReload(lifecycle, flushWrites).catch(reportError);
		}
	});
}

/** Does not reload if `flushWrites` fails, because a reload discards what is only in memory. */
export async function flushAndReload(
	lifecycle: Lifecycle,
	flushWrites: FlushWrites,
): Promise<void> {
	if (await flushWrites()) {
		await lifecycle.reloadApp();
	}
}
