import { ApiError } from "@/services/api/ApiError";
import type { TransferControl } from "@/services/files";

export const INACTIVITY_TIMEOUT_MS = 60_000;
const CHECK_INTERVAL_MS = 5000;

/**
 * Runs an upload or download, and aborts it when `signal` aborts or it reports no progress for
 * INACTIVITY_TIMEOUT_MS. Any failure is an ApiError without a status.
 */
export async function runTransfer<T>(
	signal: AbortSignal,
	startTransfer: (control: TransferControl) => Promise<T>,
): Promise<T> {
	if (signal.aborted) {
		throw new ApiError(null);
	}
	const controller = new AbortController();
	const abortTransfer = (): void => controller.abort();
	let inactiveMs = 0;

	// Counting intervals excludes the time for which JS is suspended while iOS continues an upload.
	const interval = setInterval(() => {
		inactiveMs += CHECK_INTERVAL_MS;
		if (inactiveMs >= INACTIVITY_TIMEOUT_MS) {
			abortTransfer();
		}
	}, CHECK_INTERVAL_MS);
	signal.addEventListener("abort", abortTransfer);

	try {
		return await startTransfer({
			signal: controller.signal,
			onProgress() {
				inactiveMs = 0;
			},
		});
	} catch (cause) {
		throw new ApiError(null, undefined, { cause });
	} finally {
		clearInterval(interval);
		signal.removeEventListener("abort", abortTransfer);
	}
}
