import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20_000;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<T>(getValue: () => T | Promise<T>) {
	for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
		const value = await getValue();
		if (value) {
			return value;
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
	throw new Error(`no truthy result within ${TIMEOUT_MS} ms from ${getValue}`);
}
